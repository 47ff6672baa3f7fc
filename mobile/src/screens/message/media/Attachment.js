import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTexts } from '../../../i18n/texts';
import BubbleCard from '../BubbleCard';
import { kindIcons } from '../kinds';
import FileCard from './FileCard';
import Picture, { LoadingTile } from './Picture';
import Recording from './Recording';
import VideoCard from './VideoCard';

const PARTS = {
  photo: Picture,
  sticker: Picture,
  voice: Recording,
  audio: Recording,
  video: VideoCard,
};

export default function Attachment({ attachment, fileKey }) {
  const { t } = useTexts();
  const { type, state, name } = attachment;
  const Part = PARTS[type] ?? FileCard;
  const title = name || t(`message.kinds.${type}`);

  if (state === 'failed')
    return <BubbleCard icon={CircleAlert} title={title} detail={t('media.notCopied')} />;
  if (state !== 'copying') return <Part attachment={attachment} fileKey={fileKey} title={title} />;
  if (Part === Picture) return <LoadingTile attachment={attachment} />;
  return <BubbleCard busy icon={kindIcons[type]} title={title} detail={t('common.loading')} />;
}
