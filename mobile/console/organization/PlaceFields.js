import TextField from '../../src/components/TextField';
import { useTexts } from '../../src/i18n/texts';
import { VERBATIM } from '../../src/screens/signIn/fields';

/** The organization's country, time zone and currency, under `prefix` in the form's values. */
export default function PlaceFields({ control, prefix = '' }) {
  const { t } = useTexts();
  return ['country', 'timezone', 'currency'].map((name) => (
    <TextField
      {...VERBATIM}
      key={name}
      control={control}
      name={prefix + name}
      label={t(`organization.${name}`)}
      hint={t(`organization.hints.${name}`)}
    />
  ));
}
