import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { errorMessage } from '../../../i18n';
import { useTexts } from '../../../i18n/texts';
import BubbleCard from '../BubbleCard';
import { kindIcons } from '../kinds';
import Remark from '../Remark';
import { fileSize } from './fileSize';
import { useOpenFile } from './useAddress';

export function Trouble({ error }) {
  const { t } = useTexts();
  return error ? <Remark role="alert" icon={CircleAlert} text={errorMessage(t, error)} /> : null;
}

/** A file that opens in another app. `detail` replaces its size. */
export default function FileCard({ attachment, title, detail }) {
  const { t } = useTexts();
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
