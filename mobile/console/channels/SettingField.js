import ChoiceField from '../../src/components/ChoiceField';
import TextField from '../../src/components/TextField';
import { useTexts } from '../../src/i18n/texts';
import { VERBATIM } from '../../src/screens/signIn/fields';

const valuesOf = ({ choices, isYesNo }) => (isYesNo ? [false, true] : choices);

export const firstAnswer = (question, stored) =>
  stored?.[question.setting] ?? valuesOf(question)?.[0] ?? '';

/** One of a platform's questions, as the server describes it. A stored secret is never filled in. */
export default function SettingField({ control, question, isStored }) {
  const { t } = useTexts();
  const { setting, message, isSecret } = question;
  const field = {
    control,
    name: `settings.${setting}`,
    label: t(`accounts.settings.${setting}`, { defaultValue: message }),
  };
  const values = valuesOf(question);

  return values ? (
    <ChoiceField {...field} values={values} labelOf={(value) => t(`accounts.answers.${value}`)} />
  ) : (
    <TextField
      {...VERBATIM}
      {...field}
      secret={isSecret}
      autoComplete={isSecret ? 'new-password' : 'off'}
      hint={isSecret && isStored ? t('accounts.keepsSecret') : null}
    />
  );
}
