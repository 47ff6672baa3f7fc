// Tells a person's name from a place's, in a message that does not label it.
import { fold } from './search.js';

// Without its accents, Dương, Trương or Ngô could as well be a street, a school or a lane.
const FAMILY_NAMES = new Set(
  `nguyễn trần lê phạm hoàng huỳnh phan vũ võ đặng bùi đỗ hồ ngô dương lý đinh trương
   nguyen tran le pham hoang huynh vu vo dang bui`.split(/\s+/),
);
const WORDS_ONLY = /^[\p{L}\p{M}]+(?: [\p{L}\p{M}]+){0,4}$/u;
const ADDRESSED = /^(?:[Aa]nh|[Cc]hị)(?: \p{Lu}[\p{L}\p{M}]*){1,3}$/u;
const HOUSE_NUMBER = /^(?:số )?\d\S* \p{L}/iu;

function isFullName(part, leastWords) {
  const words = part.toLowerCase().split(' ');
  return FAMILY_NAMES.has(words[0]) && words.length >= leastWords && fold(part) !== 'ho chi minh';
}

/**
 * The index of the name among a message's `parts`, or -1. A phone number's place is null. Streets and
 * districts are named after people, so a name counts only where one is expected.
 */
export function nameAmong(parts, customerName) {
  const written = parts.filter((part) => part !== null);
  const hasHouse = written.some((part) => HOUSE_NUMBER.test(part));
  const known = fold(customerName);
  return parts.findIndex((part, at) => {
    if (part === null || !WORDS_ONLY.test(part)) return false;
    if (fold(part) === known) return true;
    if (parts.length === 1) return isFullName(part, 2);
    if (part === written[0]) return hasHouse && (isFullName(part, 2) || ADDRESSED.test(part));
    return hasHouse && at === parts.length - 1 && parts[at - 1] === null && isFullName(part, 3);
  });
}
