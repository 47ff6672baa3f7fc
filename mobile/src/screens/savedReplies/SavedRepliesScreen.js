import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { NAME_SLOT, savedReplyFields } from '../../../../rules/savedReplies.js';
import { firstCodePoints } from '../../../../rules/text.js';
import TextField from '../../components/TextField';
import {
  useDeleteSavedReplyMutation,
  useSavedRepliesQuery,
  useSaveReplyMutation,
} from '../../redux/endpoints/savedReplies';
import SharedListScreen from '../settings/SharedListScreen';

function SavedReplyFields({ control }) {
  const { t } = useTranslation();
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
    </>
  );
}

function rowOf({ shortcut, text }) {
  const start = firstCodePoints(text, 120);
  return { label: `/${shortcut}`, detail: start === text ? text : `${start}…` };
}

const savedReplies = {
  texts: 'savedReplies',
  icon: Zap,
  blank: { shortcut: '', text: '' },
  schema: savedReplyFields,
  Fields: SavedReplyFields,
  useSave: useSaveReplyMutation,
  useDelete: useDeleteSavedReplyMutation,
  rowOf,
};

export default function SavedRepliesScreen() {
  return <SharedListScreen {...savedReplies} query={useSavedRepliesQuery()} />;
}
