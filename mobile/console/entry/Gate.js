import { useDispatch, useSelector } from 'react-redux';
import Button from '../../src/components/Button';
import InlineError from '../../src/components/shared/InlineError';
import { useTexts } from '../../src/i18n/texts';
import { selectEmail } from '../../src/redux/session';
import { signOut } from '../../src/redux/signIn';
import EntryPage from '../../src/screens/signIn/EntryPage';
import { useChannelKindsQuery } from '../endpoints';
import { openInbox } from '../parts/appAddress';
import TwoStepFirst from './TwoStepFirst';

/** Shows its children once the server has let this agent act as an administrator. */
export default function Gate({ password, children }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const email = useSelector(selectEmail);
  const { data, error, refetch } = useChannelKindsQuery();
  const onBack = () => dispatch(signOut());

  if (error?.code === 'administrator_needs_two_step')
    return <TwoStepFirst password={password} onDone={refetch} onBack={onBack} />;
  if (!error) return data ? children : null;
  const lacksRight = error.code === 'administrators_only';
  return (
    <EntryPage
      title={t('console.title')}
      subtitle={lacksRight ? t('console.noRight', { email }) : email}
      onBack={onBack}
    >
      {lacksRight ? (
        <Button label={t('console.openInbox')} onPress={openInbox} />
      ) : (
        <InlineError error={error} onRetry={refetch} />
      )}
    </EntryPage>
  );
}
