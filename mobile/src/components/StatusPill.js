import { useTranslation } from 'react-i18next';
import Pill from './Pill';

export const statusTones = {
  open: 'cyan',
  pending: 'orange',
  snoozed: 'orange',
  closed: 'grey',
  spam: 'rose',
};

export default function StatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill label={t(`inbox.statuses.${status}`)} tone={statusTones[status]} />;
}
