import Copy from 'lucide-react-native/icons/copy';
import { useCopy } from '../../hooks/useCopy';
import Button from '../Button';

export default function CopyButton({ label, text }) {
  const copy = useCopy();
  return <Button kind="link" icon={Copy} label={label} onPress={() => copy(text)} />;
}
