import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../../i18n';
import BubbleCard from '../BubbleCard';
import { kindIcons } from '../kinds';
import Remark from '../Remark';
import { fileSize } from './fileSize';
import { useOpenFile } from './useAddress';

export function Trouble({ error }) {
  const { t } = useTranslation();
  return error ? <Remark role="alert" icon={CircleAlert} text={errorMessage(t, error)} /> : null;
}

/** A file that opens in another app. `detail` replaces its size. */
export default function FileCard({ attachment, title, detail }) {
  const { t } = useTranslation();
  const { start, isBusy, error } = useOpenFile(attachment);
  const { type, size } = attachment;

  return (
    <>
      <BubbleCard
        icon={kindIcons[type] ?? kindIcons.file}
        title={title}
        detail={detail ?? (size ? fileSize(size) : null)}
        action={t('media.openFile')}
        busy={isBusy}
        onPress={start}
      />
      <Trouble error={error} />
    </>
  );
}
