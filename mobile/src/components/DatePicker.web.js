import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useRef, useState } from 'react';
import { fonts } from '../theme/fonts';
import { colors, radius, sizes, space } from '../theme/tokens';

const DAY = { type: 'date', max: '9999-12-31', pattern: 'yyyy-MM-dd' };
const MOMENT = { type: 'datetime-local', max: '9999-12-31T23:59', pattern: "yyyy-MM-dd'T'HH:mm" };

/** The browser's own picker. It gives a `Date`, an invalid one while half typed, or null if empty. */
export default function DatePicker({ label, value, withTime, onChange }) {
  const { type, max, pattern } = withTime ? MOMENT : DAY;
  // The input keeps its own text, since a half-typed date has no value to give back to it.
  const text = isValid(value) ? format(value, pattern) : '';
  const [start] = useState(text);
  const [isFocused, setIsFocused] = useState(false);
  const input = useRef(null);
  const isHalfTyped = isFocused || (Boolean(value) && !text);
  // A value from elsewhere, such as a colleague's edit, replaces it.
  useEffect(() => {
    if (!isHalfTyped && input.current.value !== text) input.current.value = text;
  }, [text, isHalfTyped]);
  const report = ({ target }) =>
    onChange(target.value || target.validity.badInput ? parseISO(target.value) : null);

  return (
    <input
      ref={input}
      aria-label={label}
      type={type}
      max={max}
      defaultValue={start}
      onChange={report}
      onFocus={() => setIsFocused(true)}
      onBlur={(event) => {
        setIsFocused(false);
        if (!event.target.value) report(event);
      }}
      style={{ ...inputStyle, borderColor: isFocused ? colors.accent : colors.fieldBorder }}
    />
  );
}

const inputStyle = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: sizes.field,
  paddingInline: space.md,
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: radius.field,
  backgroundColor: colors.field,
  color: colors.text,
  fontFamily: fonts.regular,
  fontSize: 16,
};
