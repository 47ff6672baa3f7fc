import { setStringAsync } from 'expo-clipboard';
import { useDispatch } from 'react-redux';
import { useTexts } from '../i18n/texts';
import { toastShown } from '../redux/toast';

/** Returns `copy(text)`, which also says whether the clipboard took it. */
export function useCopy() {
  const { t } = useTexts();
  const dispatch = useDispatch();
  return async (text) =>
    dispatch(toastShown(t((await setStringAsync(text)) ? 'message.copied' : 'message.notCopied')));
}
