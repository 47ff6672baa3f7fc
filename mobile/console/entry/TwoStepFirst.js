import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import AppText from '../../src/components/AppText';
import Button from '../../src/components/Button';
import { useTexts } from '../../src/i18n/texts';
import { postSecret } from '../../src/redux/endpoints/account';
import { askForRecoveryCodes } from '../../src/redux/accountState';
import AuthenticatorSetup from '../../src/screens/account/AuthenticatorSetup';
import PasswordSheet from '../../src/screens/account/PasswordSheet';
import RecoveryCodes from '../../src/screens/account/RecoveryCodes';
import EntryPage from '../../src/screens/signIn/EntryPage';

const askForKey = (data) => postSecret('/me/two-step/key', data);
const askForNewCodes = (data) => askForRecoveryCodes('/me/two-step/recovery-codes', data);

/** Turns two-step on for an administrator. With a `password` just chosen, it starts unasked. */
export default function TwoStepFirst({ password, onDone, onBack }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const [{ isAsking, isOn, secret, codes }, setProgress] = useState({});
  const show = (made) => setProgress({ secret: made });
  // Without an answer it is on, but its codes were lost on the way; new ones take the password.
  const showCodes = (answer) =>
    setProgress(answer ? { codes: answer.recoveryCodes } : { isOn: true, isAsking: true });

  useEffect(() => {
    if (!password) return;
    dispatch(askForKey({ password })).then(show, () => setProgress({ isAsking: true }));
  }, [password, dispatch]);

  return (
    <EntryPage
      title={t('twoStep.title')}
      subtitle={password ? t('setup.step', { step: 2 }) : t('console.needsTwoStep')}
      onBack={codes || password ? null : onBack}
    >
      {codes ? <RecoveryCodes codes={codes} onDone={onDone} /> : null}
      {secret ? <AuthenticatorSetup secret={secret} onDone={showCodes} /> : null}
      {secret || codes ? null : (
        <>
          <AppText color="soft" centered>
            {t('twoStep.why')}
          </AppText>
          <Button label={t('twoStep.setUp')} onPress={() => setProgress({ isAsking: true })} />
        </>
      )}
      {isAsking ? (
        <PasswordSheet
          title={t('twoStep.title')}
          post={isOn ? askForNewCodes : askForKey}
          onDone={isOn ? showCodes : show}
          onClose={isOn ? onDone : () => setProgress({})}
        />
      ) : null}
    </EntryPage>
  );
}
