import i18next from 'i18next';
import { MB } from '../../../../../rules/channels.js';

export function fileSize(bytes) {
  const [amount, unit] = bytes < MB ? [Math.ceil(bytes / 1000), 'KB'] : [bytes / MB, 'MB'];
  const number = new Intl.NumberFormat(i18next.language, { maximumFractionDigits: 1 });
  return `${number.format(amount)} ${unit}`;
}
