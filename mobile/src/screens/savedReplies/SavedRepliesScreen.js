import i18next from 'i18next';
import Zap from 'lucide-react-native/icons/zap';
import { savedReplyFields } from '../../../../rules/requests/savedReplies.js';
import { NAME_SLOT } from '../../../../rules/savedReplies.js';
import { firstCodePoints } from '../../../../rules/text.js';
import TextField from '../../components/TextField';
import { useTexts } from '../../i18n/texts';
import {
  useDeleteSavedReplyMutation,
  useSavedRepliesQuery,
  useSaveReplyMutation,
} from '../../redux/endpoints/savedReplies';
import SharedListScreen from '../settings/SharedListScreen';
import SavedReplyFiles from './SavedReplyFiles';

function SavedReplyFields({ control, onBusy }) {
  const { t } = useTexts();
  return (
    <>
      <TextField
        control={control}
        name="shortcut"
        label={t('savedReplies.shortcut')}
        hint={t('savedReplies.shortcutHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        multiline
        control={control}
        name="text"
        label={t('savedReplies.text')}
        hint={t('savedReplies.textHint', { slot: NAME_SLOT })}
      />
      <SavedReplyFiles control={control} onBusy={onBusy} />
    </>
  );
}

function rowOf({ shortcut, text, mediaIds }) {
  const start = firstCodePoints(text, 120);
  const files = mediaIds?.length > 0 && i18next.t('staged.count', { count: mediaIds.length });
  const detail = [start === text ? text : `${start}…`, files].filter(Boolean).join(' · ');
  return { label: `/${shortcut}`, detail };
}

const savedReplies = {
  texts: 'savedReplies',
  icon: Zap,
  blank: { shortcut: '', text: '', mediaIds: [] },
  schema: savedReplyFields,
  Fields: SavedReplyFields,
  useSave: useSaveReplyMutation,
  useDelete: useDeleteSavedReplyMutation,
  rowOf,
};

export default function SavedRepliesScreen() {
  return <SharedListScreen {...savedReplies} query={useSavedRepliesQuery()} />;
}
