import { useTexts } from '../i18n/texts';
import Pill from './Pill';

export const statusTones = {
  open: 'cyan',
  pending: 'orange',
  snoozed: 'orange',
  closed: 'grey',
  spam: 'rose',
};

export default function StatusPill({ status }) {
  const { t } = useTexts();
  return <Pill label={t(`inbox.statuses.${status}`)} tone={statusTones[status]} />;
}
