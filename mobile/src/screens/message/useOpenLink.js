import { Linking } from 'react-native';
import { useDispatch } from 'react-redux';
import { useTexts } from '../../i18n/texts';
import { toastShown } from '../../redux/toast';

/** Whether an address that a customer supplied may be opened. Other schemes can run code or apps. */
export const isSafeLink = (address) => /^(https?:\/\/|mailto:)/i.test(address ?? '');

export function useOpenLink() {
  const { t } = useTexts();
  const dispatch = useDispatch();
  return (address) =>
    Linking.openURL(address).catch(() => dispatch(toastShown(t('message.noAppForLink'))));
}
