// How an alert would travel now. Sending and what Settings says both ask here.
import { dayIn } from '../../../rules/days.js';

// An alert that leaves at the window's last moment would be refused by the time it arrives.
const WINDOW_MARGIN_MS = 5 * 60_000;

/** A number's template and cap, and how many it has sent on the organization's present `day`. */
export async function templateAllowance(scope, account) {
  const { timezone } = await scope.organization.get();
  const day = dayIn(scope.now, timezone);
  const sentToday = await scope.alerts.billedOn(account.id, day);
  return { ...(await scope.alertTemplates.of(account.id)), day, sentToday };
}

/** `{}` for plain text, `{template, day}` for a template, or `{obstacle}`. */
export async function routeOf(scope, account, { windowEndsAt, language }) {
  if (windowEndsAt === null || scope.now < windowEndsAt - WINDOW_MARGIN_MS) return {};
  const { translations, dailyCap, day, sentToday } = await templateAllowance(scope, account);
  if (translations.length === 0) return { obstacle: 'windowClosed' };
  if (sentToday >= dailyCap) return { obstacle: 'capReached' };
  // Meta's codes can name a region too, as in en_US.
  const own = translations.find((one) => one.language.split('_')[0] === language);
  return { template: own ?? translations[0], day };
}
