import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMoney } from '../../hooks/useMoney';
import { useTexts } from '../../i18n/texts';

/** Each figure of a report's line, by how it is written. */
const KINDS = {
  newChats: 'count',
  replies: 'count',
  medianReplySeconds: 'duration',
  p90ReplySeconds: 'duration',
  answeredInTime: 'share',
  orders: 'count',
  sales: 'money',
  conversion: 'share',
};

export const figureNames = Object.keys(KINDS);

const [TENTHS, PERCENT] = [{ maximumFractionDigits: 1 }, { style: 'percent' }];

// Making a format takes far longer than using it, and a report has hundreds of figures.
const formatOf = weakMapMemoize((language, options) => new Intl.NumberFormat(language, options));

export function useFigures() {
  const { t, i18n } = useTexts();
  const { money } = useMoney();
  const number = (value, options) => formatOf(i18n.language, options).format(value);
  const inUnit = (unit, amount) => t(`reports.units.${unit}`, { amount: number(amount, TENTHS) });

  const writers = {
    count: number,
    money,
    share: (value) => number(value, PERCENT),
    duration(seconds) {
      if (seconds < 60) return inUnit('seconds', Math.round(seconds));
      return seconds < 3600 ? inUnit('minutes', seconds / 60) : inUnit('hours', seconds / 3600);
    },
  };
  const show = (name, value) => (value === null ? '–' : writers[KINDS[name]](value));

  /** The figure of the period before, and whether this one is better. */
  function compare(name, value, before) {
    if (value === null || before === null) return {};
    const rise = show(name, value) === show(name, before) ? 0 : Math.sign(value - before);
    const gain = KINDS[name] === 'duration' ? -rise : rise;
    return {
      note: t(`reports.trend.${['down', 'same', 'up'][rise + 1]}`, { before: show(name, before) }),
      noteColor: ['warning', 'muted', 'success'][gain + 1],
    };
  }

  return { show, compare };
}
