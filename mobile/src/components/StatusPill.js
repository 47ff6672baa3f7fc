import { useTranslation } from 'react-i18next';
import Pill from './Pill';

const TONES = { open: 'cyan', pending: 'orange', closed: 'grey' };

export default function StatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill label={t(`inbox.statuses.${status}`)} tone={TONES[status]} />;
}
