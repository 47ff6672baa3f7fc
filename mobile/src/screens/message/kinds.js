import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import Music from 'lucide-react-native/icons/music';
import Phone from 'lucide-react-native/icons/phone';
import Pointer from 'lucide-react-native/icons/pointer';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Sticker from 'lucide-react-native/icons/sticker';
import UserRound from 'lucide-react-native/icons/user-round';
import Video from 'lucide-react-native/icons/video';
import { summaryOf } from '../../../../rules/messages.js';

export const kindIcons = {
  photo: ImageIcon,
  video: Video,
  voice: Mic,
  audio: Music,
  sticker: Sticker,
  file: FileText,
  location: MapPin,
  contacts: UserRound,
  cart: ShoppingCart,
  link: Link,
  tap: Pointer,
  template: LayoutTemplate,
  phoneRequest: Phone,
  unsupported: CircleQuestionMark,
};

/** A conversation's newest message in one line. */
export const previewOf = (t, { lastMessagePreview, lastMessageType }) =>
  summaryOf(t, { text: lastMessagePreview, type: lastMessageType });
