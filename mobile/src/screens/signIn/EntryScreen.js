import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useTexts } from '../../i18n/texts';
import { followNextStep } from '../../redux/accountState';
import { selectNextStep } from '../../redux/session';
import { proceed, signOut } from '../../redux/signIn';
import NewPasswordForm from '../account/NewPasswordForm';
import EntryPage from './EntryPage';
import RequiredTwoStep from './RequiredTwoStep';
import SignInScreen from './SignInScreen';

/** Sign-in, then whatever the server wants done before it opens the rest of the app. */
export default function EntryScreen() {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const nextStep = useSelector(selectNextStep);
  const onDone = (signInState) => dispatch(proceed(signInState));
  const onBack = () => dispatch(signOut());

  // A step that was stored when the app closed may have been taken just before.
  const [wasInterrupted] = useState(Boolean(nextStep));
  useEffect(() => {
    if (wasInterrupted) dispatch(followNextStep()).catch(() => {});
  }, [wasInterrupted, dispatch]);

  if (!nextStep) return <SignInScreen />;
  if (nextStep === 'twoStep') return <RequiredTwoStep onDone={onDone} onBack={onBack} />;
  return (
    <EntryPage title={t('signIn.replaceTitle')} subtitle={t('signIn.replaceText')} onBack={onBack}>
      <NewPasswordForm isTemporary onDone={onDone} />
    </EntryPage>
  );
}
