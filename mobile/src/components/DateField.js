import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useController } from 'react-hook-form';
import DatePicker from './DatePicker';
import Field from './Field';

function asText(date, withTime) {
  if (!isValid(date)) return '';
  return withTime ? startOfMinute(date).toISOString() : format(date, 'yyyy-MM-dd');
}

/** A react-hook-form day (2027-01-31) or, `withTime`, moment in UTC. It is null when empty. */
export default function DateField({ control, name, label, hint, withTime, optional }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <DatePicker
        label={label}
        value={field.value ? parseISO(field.value) : null}
        withTime={withTime}
        optional={optional}
        onChange={(date) => field.onChange(date && asText(date, withTime))}
      />
    </Field>
  );
}
