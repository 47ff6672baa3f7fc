import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import { toastShown } from '../../redux/toast';

export default function CopyButton({ label, text }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const copy = async () =>
    (await setStringAsync(text)) && dispatch(toastShown(t('twoStep.copied')));
  return <Button kind="link" icon={Copy} label={label} onPress={copy} />;
}
