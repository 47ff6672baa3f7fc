import { Image } from 'expo-image';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { headerProblem } from '../../../../../rules/templates.js';
import Field from '../../../components/Field';
import PickerButton from '../../../components/PickerButton';
import InlineError from '../../../components/shared/InlineError';
import { chooseFile, choosePhoto, pickingProblem } from '../../../device/picking';
import { useTexts } from '../../../i18n/texts';
import { colors, radius } from '../../../theme/tokens';
import { kindIcons } from '../kinds';

/** The picture, video or document at the top of a template, which every send brings anew. */
export default function TemplateFile({ control, template }) {
  const { t } = useTexts();
  const { field, fieldState } = useController({ control, name: 'file' });
  const [problem, setProblem] = useState(null);
  const { header } = template;
  const { value: file } = field;
  const label = t(`templateExtras.headers.${header}`);

  async function pick() {
    try {
      const picked = await (header === 'photo' ? choosePhoto() : chooseFile());
      const refusal = picked && headerProblem(template, picked);
      setProblem(refusal);
      if (picked && !refusal) field.onChange(picked);
    } catch (error) {
      setProblem(pickingProblem(error));
    }
  }

  return (
    <Field label={label} error={problem ? null : fieldState.error}>
      {file?.width ? (
        <Image aria-hidden source={{ uri: file.uri }} contentFit="contain" style={styles.photo} />
      ) : null}
      <PickerButton
        label={label}
        icon={kindIcons[header]}
        text={file?.name ?? t(`templateExtras.choose.${header}`)}
        onPress={pick}
      />
      <InlineError error={problem} />
    </Field>
  );
}

const styles = StyleSheet.create({
  photo: { height: 140, borderRadius: radius.field, backgroundColor: colors.page },
});
