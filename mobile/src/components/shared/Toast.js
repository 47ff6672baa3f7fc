import { useSelector } from 'react-redux';
import { useAnnounced } from '../../hooks/useAnnounced';
import { selectToast } from '../../redux/toast';
import ToastBar from './ToastBar';

export default function Toast({ onReturnToChat }) {
  const text = useSelector(selectToast);
  useAnnounced(text);
  return text ? <ToastBar text={text} onReturnToChat={onReturnToChat} /> : null;
}
