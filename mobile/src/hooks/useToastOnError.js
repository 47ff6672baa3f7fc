import { useDispatch } from 'react-redux';
import { errorMessage } from '../i18n';
import { useTexts } from '../i18n/texts';
import { toastShown } from '../redux/toast';

/** Wraps the call of a mutation that has no place on screen for its error. */
export function useToastOnError() {
  const { t } = useTexts();
  const dispatch = useDispatch();
  return (call) => call.unwrap().catch((error) => dispatch(toastShown(errorMessage(t, error))));
}
