import ListRestart from 'lucide-react-native/icons/list-restart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import FormScreen from '../../components/FormScreen';
import Header from '../../components/Header';
import InlineError from '../../components/shared/InlineError';
import LeaveGuard from '../../components/LeaveGuard';
import OnlineButton from '../../components/shared/OnlineButton';
import Row from '../../components/Row';
import SkeletonRows from '../../components/SkeletonRows';
import { useTexts } from '../../i18n/texts';
import { askForRecoveryCodes } from '../../redux/accountState';
import { postSecret, useTwoStepQuery } from '../../redux/endpoints/account';
import { selectAreCodesOwed } from '../../redux/session';
import AuthenticatorSetup from './AuthenticatorSetup';
import PasswordSheet from './PasswordSheet';
import RecoveryCodes from './RecoveryCodes';

/** What takes the password first. */
const POSTS = {
  setUp: (form) => postSecret('/me/two-step/key', form),
  newCodes: (form) => askForRecoveryCodes('/me/two-step/recovery-codes', form),
  turnOff: (form) => postSecret('/me/two-step/off', form),
};

function TwoStepState({ isOn, isRequired, recoveryCodesLeft, onChoose }) {
  const { t } = useTexts();
  const areCodesOwed = useSelector(selectAreCodesOwed);
  return (
    <>
      <EmptyState
        icon={isOn ? ShieldCheck : ShieldOff}
        title={t(isOn ? 'twoStep.on' : 'twoStep.off')}
        hint={t(isRequired ? 'twoStep.required' : 'twoStep.why')}
      />
      {isOn && areCodesOwed ? <Banner text={t('twoStep.codesUnseen')} /> : null}
      {isOn ? (
        <Card>
          <Row
            opens
            icon={ListRestart}
            label={t('twoStep.newCodes')}
            detail={t('twoStep.codesLeft', { left: recoveryCodesLeft })}
            onPress={() => onChoose('newCodes')}
          />
          {isRequired ? null : (
            <Row
              danger
              icon={ShieldOff}
              label={t('twoStep.turnOff')}
              onPress={() => onChoose('turnOff')}
            />
          )}
        </Card>
      ) : (
        <OnlineButton label={t('twoStep.setUp')} onPress={() => onChoose('setUp')} />
      )}
    </>
  );
}

export default function TwoStepScreen() {
  const { t } = useTexts();
  const { data, error, isLoading, refetch } = useTwoStepQuery();
  const [choice, setChoice] = useState(null);
  // The server's last answer: a key to set up with, or recovery codes to save.
  const [answer, setAnswer] = useState(null);

  function show(next) {
    setChoice(null);
    setAnswer(next);
    refetch();
  }

  return (
    <FormScreen header={<Header back title={t('twoStep.title')} />}>
      <InlineError error={error} isAlone={!data} onRetry={refetch} />
      {isLoading ? <SkeletonRows count={2} /> : null}
      {answer?.key ? <AuthenticatorSetup secret={answer} onDone={show} /> : null}
      {answer?.recoveryCodes ? (
        <RecoveryCodes codes={answer.recoveryCodes} onDone={() => setAnswer(null)} />
      ) : null}
      <LeaveGuard
        when={Boolean(answer?.recoveryCodes)}
        title={t('twoStep.codesTitle')}
        text={t('twoStep.codesText')}
        confirmLabel={t('twoStep.codesSaved')}
        cancelLabel={t('common.cancel')}
      />
      {data && !answer ? <TwoStepState {...data} onChoose={setChoice} /> : null}
      {choice ? (
        <PasswordSheet
          title={t(`twoStep.${choice}`)}
          post={POSTS[choice]}
          onDone={show}
          // A call whose answer was lost may have changed how things stand.
          onClose={() => show(null)}
        />
      ) : null}
    </FormScreen>
  );
}
