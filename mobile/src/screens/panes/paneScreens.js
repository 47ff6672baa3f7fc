import { contactRoutes } from '../contacts/routes';
import { customerRoutes } from '../customer/routes';
import { followUpRoutes } from '../followUps/routes';
import { orderRoutes } from '../orders/routes';

/** The screens about a customer, which can open beside a chat or a table. */
export const paneScreens = [...customerRoutes, ...contactRoutes, ...followUpRoutes, ...orderRoutes];
