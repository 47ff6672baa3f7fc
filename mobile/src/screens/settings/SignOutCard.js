import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import Row from '../../components/Row';
import { useTexts } from '../../i18n/texts';
import { selectQueue } from '../../redux/sendQueue';
import { signOut } from '../../redux/signIn';

export default function SignOutCard() {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const [isAsking, setIsAsking] = useState(false);
  const count = useSelector((state) => selectQueue(state).length);

  return (
    <Card>
      <Row danger icon={LogOut} label={t('account.signOut')} onPress={() => setIsAsking(true)} />
      {isAsking ? (
        <ConfirmDialog
          danger
          title={t('account.signOutQuestion')}
          text={count ? t('account.unsent', { count }) : t('account.signOutClears')}
          confirmLabel={t('account.signOut')}
          onConfirm={() => dispatch(signOut())}
          onCancel={() => setIsAsking(false)}
        />
      ) : null}
    </Card>
  );
}
