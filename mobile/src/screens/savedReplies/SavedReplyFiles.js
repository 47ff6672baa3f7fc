import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { MAX_FILES } from '../../../../rules/messages.js';
import Field from '../../components/Field';
import InlineError from '../../components/shared/InlineError';
import OnlineButton from '../../components/shared/OnlineButton';
import { chooseFiles, choosePhotos, pickingProblem } from '../../device/picking';
import { useTexts } from '../../i18n/texts';
import { uploadFile } from '../../redux/endpoints/savedReplies';
import { space } from '../../theme/tokens';
import FileTray from '../message/compose/FileTray';
import { kindIcons } from '../message/kinds';

/** The form's `mediaIds`. Each file is uploaded as it is picked, and never again; `onBusy` hears of it. */
export default function SavedReplyFiles({ control, onBusy }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const { field } = useController({ control, name: 'mediaIds' });
  const { defaultValues } = useFormState({ control });
  const [known, setKnown] = useState(defaultValues.attachments ?? []);
  const [{ picker, error }, setState] = useState({});
  const ids = field.value ?? [];

  async function addFrom(pick) {
    try {
      const { files, problem } = await pick(() => {
        setState({ picker: pick });
        onBusy(true);
      });
      let all = ids;
      for (const file of files.slice(0, MAX_FILES - ids.length)) {
        const uploaded = await dispatch(uploadFile(file));
        setKnown((before) => [...before, uploaded]);
        field.onChange((all = [...all, uploaded.id]));
      }
      const isOver = ids.length + files.length > MAX_FILES;
      setState({ error: problem ?? (isOver && { code: 'too_many_files' }) });
    } catch (problem) {
      setState({ error: pickingProblem(problem) });
    }
    onBusy(false);
  }

  const source = (pick, icon, label) => (
    <OnlineButton
      compact
      kind="link"
      icon={icon}
      label={t(label)}
      busy={picker === pick}
      onPress={() => picker ?? addFrom(pick)}
    />
  );

  return (
    <Field label={t('staged.savedTitle')}>
      {ids.length > 0 ? (
        <FileTray
          label={t('staged.savedTitle')}
          files={ids.map((id, at) => ({
            ...known.find((file) => file.id === id),
            key: ids.indexOf(id) === at ? id : at,
          }))}
          onChange={(files) => picker ?? field.onChange(files.map(({ id }) => id))}
        />
      ) : null}
      <View style={styles.sources}>
        {source(choosePhotos, kindIcons.photo, 'staged.addPhotos')}
        {source(chooseFiles, kindIcons.file, 'staged.addFiles')}
      </View>
      <InlineError error={error} />
    </Field>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
