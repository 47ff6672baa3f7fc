import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Card from '../../components/Card';
import Question from '../../components/Question';
import Row from '../../components/Row';
import { signOut } from '../../redux/signingIn';

export default function SignOutCard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <Card>
      <Row danger icon={LogOut} label={t('account.signOut')} onPress={() => setIsAsking(true)} />
      {isAsking ? (
        <Question
          danger
          title={t('account.signOutQuestion')}
          confirmLabel={t('account.signOut')}
          onConfirm={() => dispatch(signOut())}
          onCancel={() => setIsAsking(false)}
        />
      ) : null}
    </Card>
  );
}
