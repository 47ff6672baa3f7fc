import { useController } from 'react-hook-form';
import { ChipChoice } from './Chips';
import Field from './Field';

/** A react-hook-form choice among `values`, as chips named by `labelOf`. */
export default function ChoiceField({ control, name, label, values, labelOf }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error}>
      <ChipChoice
        wrap
        label={label}
        options={values.map((value) => ({ value, label: labelOf(value) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
