import { device } from './device';
import { createAppStore } from './redux/store';

/** The one store, shared by the screens and by what runs without them. */
export const app = createAppStore(device);
