import { useState } from 'react';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import InlineError from '../../components/shared/InlineError';
import { useTexts } from '../../i18n/texts';
import { followNextStep } from '../../redux/accountState';
import { postSecret } from '../../redux/endpoints/account';
import AuthenticatorSetup from '../account/AuthenticatorSetup';
import RecoveryCodes from '../account/RecoveryCodes';
import EntryPage from './EntryPage';

export default function RequiredTwoStep({ onDone, onBack }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const [{ secret, confirmed, error, isBusy }, setProgress] = useState({});

  function start() {
    setProgress({ isBusy: true });
    dispatch(postSecret('/me/two-step/key')).then(
      (made) => setProgress({ secret: made }),
      (problem) => {
        setProgress({ error: problem });
        // It may be on already, by a call whose answer was lost.
        dispatch(followNextStep()).catch(() => {});
      },
    );
  }

  return (
    <EntryPage
      title={t('twoStep.title')}
      subtitle={t('twoStep.required')}
      onBack={confirmed ? null : onBack}
    >
      {confirmed ? (
        <RecoveryCodes codes={confirmed.recoveryCodes} onDone={() => onDone(confirmed)} />
      ) : null}
      {secret ? (
        <AuthenticatorSetup
          secret={secret}
          onDone={(answer) =>
            answer ? setProgress({ confirmed: answer }) : dispatch(followNextStep())
          }
        />
      ) : null}
      {secret || confirmed ? null : (
        <>
          <AppText color="soft" centered>
            {t('twoStep.why')}
          </AppText>
          <InlineError error={error} />
          <Button label={t('twoStep.setUp')} busy={isBusy} onPress={start} />
        </>
      )}
    </EntryPage>
  );
}
