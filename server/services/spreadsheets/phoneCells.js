import Big from 'big.js';
import { isDoubtfulPhone, normalisePhone } from '../../../rules/phone.js';

const SCIENTIFIC = /^(\d)[.,]?(\d*)e\+?(\d{1,2})$/i;
// Excel shows six digits of a long number, and saving that once more turns the rest into zeros.
const ROUNDED = /^[1-9]\d{5}0{5,}$/;
const BETWEEN_NUMBERS =
  /\s*(?::::|[;|\n]|[,/](?=\s*[+(]?\d[\d\s.()-]{7})|\s[-–]\s(?=[+0]\d{8})|\s(?:or|hoặc|và)\s)\s*/i;

/** The digits of a number that a spreadsheet took for a quantity; null if some were lost. */
function asWritten(cell) {
  const [, first, rest, exponent] = SCIENTIFIC.exec(cell) ?? [];
  if (first) return rest.length < exponent ? null : Big(`${first}.${rest}e${exponent}`).toFixed();
  const whole = cell.replace(
    /^(\d{8,}|\d{1,3}(?:,\d{3}){2,}|\d{1,3}(?:\.\d{3}){2,}(?=,))[.,]0{1,2}$/,
    '$1',
  );
  return ROUNDED.test(whole) ? null : whole;
}

function readOne(text, country) {
  const written = asWritten(text);
  if (written === null) return { problem: 'row_phone_rounded', value: text };
  const bare = written.replace(/^(?:tel|sđt|đt)\s*:\s*/i, '');
  const phoneE164 = normalisePhone(bare, country);
  if (phoneE164 && !isDoubtfulPhone(phoneE164)) return { phoneE164 };
  // A spreadsheet drops the + of a foreign number, as it drops the zero of a local one.
  if (/^[1-9]\d{10,14}$/.test(bare) && !isDoubtfulPhone(`+${bare}`))
    return { phoneE164: normalisePhone(`+${bare}`, country) };
  return phoneE164
    ? { phoneE164, isDoubtful: true, value: text }
    : { problem: 'row_phone_invalid', value: text };
}

/**
 * A row's number from its phone cells: `{phoneE164, isDoubtful, others}` or `{problem, value}`.
 * Of several it is the first sound one, and the rest are the `others`.
 */
export function readPhones(cells, country) {
  const readings = cells
    .flatMap((cell) => (SCIENTIFIC.test(cell) ? cell : cell.split(BETWEEN_NUMBERS)))
    .filter(Boolean)
    .map((text) => readOne(text, country));
  const numbers = readings.filter(({ phoneE164 }) => phoneE164);
  const chosen = numbers.find(({ isDoubtful }) => !isDoubtful) ?? numbers[0];
  if (!chosen) return readings[0] ?? { problem: 'row_phone_missing' };
  const others = new Set(numbers.map(({ phoneE164 }) => phoneE164));
  others.delete(chosen.phoneE164);
  return { ...chosen, others: [...others] };
}
