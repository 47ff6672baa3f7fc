import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { toastShown } from '../redux/toast';

/** Returns `copy(text)`, which also says whether the clipboard took it. */
export function useCopy() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return async (text) =>
    dispatch(toastShown(t((await setStringAsync(text)) ? 'message.copied' : 'message.notCopied')));
}
