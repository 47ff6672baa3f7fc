import { useSyncExternalStore } from 'react';
import { useTexts } from '../../../i18n/texts';

const TICK_MS = 10_000;

/** From here on the countdown is a warning, and inbox rows show it. */
export const CLOSING_MINUTES = 120;

function everyTick(onTick) {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/** Whole minutes until a chat's reply window closes: 0 once it has, and null if it has none. */
export const useMinutesLeft = ({ replyWindowEndsAt: end }) =>
  useSyncExternalStore(everyTick, () =>
    end ? Math.max(0, Math.ceil((Date.parse(end) - Date.now()) / 60_000)) : null,
  );

export function timeLeft(t, total) {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return t('replyWindow.minutesLeft', { minutes });
  return total < CLOSING_MINUTES && minutes > 0
    ? t('replyWindow.bothLeft', { hours, minutes })
    : t('replyWindow.hoursLeft', { hours });
}

/** For an inbox row: "30 min left" while an unclosed chat is about to run out of time, else null. */
export function useClosingSoon(conversation) {
  const { t } = useTexts();
  const minutes = useMinutesLeft(conversation);
  const isSoon = minutes > 0 && minutes <= CLOSING_MINUTES && conversation.status !== 'closed';
  return isSoon ? timeLeft(t, minutes) : null;
}
