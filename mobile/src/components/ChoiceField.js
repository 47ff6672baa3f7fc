import { useController } from 'react-hook-form';
import { ChipChoice } from './Chips';
import Field from './Field';

/** A react-hook-form choice among `values`, as chips named by `labelOf`. */
export default function ChoiceField({ control, name, label, values, labelOf }) {
  const { field, fieldState } = useController({ control, name });

  function choose(value) {
    field.onChange(value);
    // Marks it as touched, even if it was the one already shown.
    field.onBlur();
  }

  return (
    <Field label={label} error={fieldState.error}>
      <ChipChoice
        wrap
        label={label}
        options={values.map((value) => ({ value, label: labelOf(value) }))}
        value={field.value}
        onChange={choose}
      />
    </Field>
  );
}
