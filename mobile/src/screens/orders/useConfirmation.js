import { useSelector } from 'react-redux';
import { confirmationFor, usualConfirmation } from '../../../../rules/confirmation.js';
import { useOrderSettingsQuery } from '../../redux/endpoints/orders';
import { selectOrganization } from '../../redux/session';

/** The shop's confirmation `text`, its `query`, and `fill(order, limit)`, which writes one out. */
export function useConfirmation() {
  const organization = useSelector(selectOrganization);
  const query = useOrderSettingsQuery();
  const usual = organization ? usualConfirmation(organization) : '';
  const text = query.data?.confirmationText ?? usual;

  return {
    query,
    usual,
    text,
    fill: (order, limit, from = text) =>
      organization ? confirmationFor(order, from, organization, limit) : '',
  };
}
