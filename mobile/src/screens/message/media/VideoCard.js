import Play from 'lucide-react-native/icons/play';
import { use } from 'react';
import { useTexts } from '../../../i18n/texts';
import BubbleCard from '../BubbleCard';
import { OpenViewerContext } from '../bubbleContext';
import { Trouble } from './FileCard';
import { fileSize } from './fileSize';
import { useWithAddress } from './useAddress';

/** Nothing of a video is fetched until it is pressed. */
export default function VideoCard({ attachment, fileKey, title }) {
  const { t } = useTexts();
  const openViewer = use(OpenViewerContext);
  const { start, isBusy, error } = useWithAddress(attachment, async (getAddress) =>
    openViewer({ key: fileKey, address: await getAddress() }),
  );

  return (
    <>
      <BubbleCard
        icon={Play}
        title={title}
        detail={attachment.size ? fileSize(attachment.size) : null}
        action={t('media.playVideo')}
        busy={isBusy}
        onPress={start}
      />
      <Trouble error={error} />
    </>
  );
}
