import { useSelector } from 'react-redux';
import { showPhone } from '../../../rules/phone.js';
import { selectOrganization } from '../redux/session';

/** The organization's `country`, and a number as people write it there. */
export function usePhone() {
  const country = useSelector(selectOrganization)?.country;
  return { country, phone: (phoneE164) => (phoneE164 ? showPhone(phoneE164, country) : '') };
}
