// Whether an agent will be reached with the phone locked.
import { alertChannels } from '../../../rules/alerts.js';
import { wantsToHear } from '../../../rules/notifications.js';
import { conflict } from '../../core/errors.js';
import { isoTime } from '../../repositories/rows.js';
import { requireLead } from '../shared/permissions.js';
import { routeOf } from './alertRoute.js';
import { alertText } from './alertTexts.js';

const CANNOT_SEND = ['credentials', 'restricted'];
// Presses within this time give one test.
const TEST_MS = 10_000;

/** The agent's link with its account, or nothing if there is none or the account is gone. */
async function linkOf({ alertLinks, channelAccounts }, agentId) {
  const link = await alertLinks.of(agentId);
  const account = link && (await channelAccounts.get(link.accountId));
  return account?.removedAt === null ? { ...link, account } : null;
}

async function obstacleOfLink(scope, link) {
  if (!link) return 'notLinked';
  if (CANNOT_SEND.includes(link.account.problem)) return 'accountProblem';
  const { obstacle } = await routeOf(scope, link.account, link);
  return obstacle ?? (link.failure === null ? null : 'lastFailed');
}

async function reachOf(scope, agent, link, connectedIds) {
  const signIns = await scope.signIns.liveOf(agent.id);
  const unreached = (obstacle) => ({ by: null, obstacle });
  if (signIns.length === 0) return unreached('signedOut');
  if (!wantsToHear(agent, 'mine')) return unreached('notificationsOff');

  const obstacle = agent.away ? 'away' : await obstacleOfLink(scope, link);
  if (!obstacle) return { by: link.account.kind, obstacle };
  const staysConnected =
    connectedIds.includes(agent.id) && signIns.some((one) => one.staysConnected);
  return staysConnected ? { by: 'app', obstacle: null } : unreached(obstacle);
}

/** Without a template, a WhatsApp link works only until its window closes. */
async function describeLink({ alertTemplates }, { account, chatName, windowEndsAt, failure }) {
  const { translations } = await alertTemplates.of(account.id);
  const worksUntil = translations.length === 0 ? isoTime(windowEndsAt) : null;
  return { channel: account.kind, name: chatName, worksUntil, failure };
}

export async function describeAlerts({ store }, me) {
  const scope = store.read(me.orgId);
  const agent = scope.agents.view(await scope.agents.get(me.id));
  const link = await linkOf(scope, me.id);
  const inUse = (await scope.channelAccounts.list()).filter(({ removedAt }) => !removedAt);
  return {
    channels: alertChannels.filter((channel) => inUse.some(({ kind }) => kind === channel)),
    link: link && (await describeLink(scope, link)),
    ...(await reachOf(scope, agent, link, await scope.connections.agentIds())),
  };
}

export async function listReach({ store }, me) {
  requireLead(me);
  const scope = store.read(me.orgId);
  const connectedIds = await scope.connections.agentIds();
  const items = [];
  for (const agent of (await scope.agents.list()).map(scope.agents.view)) {
    if (agent.disabled) continue;
    const reach = await reachOf(scope, agent, await linkOf(scope, agent.id), connectedIds);
    items.push({ agentId: agent.id, displayName: agent.displayName, ...reach });
  }
  return { items, nextCursor: null };
}

/** Alerts follow the language of the device that the agent used last. */
export function noteDevice({ store }, me, { language, staysConnected }) {
  return store.transaction(me.orgId, async ({ alertLinks, signIns }) => {
    if (language) await alertLinks.update(me.id, { language });
    if (staysConnected !== undefined)
      await signIns.update(me.signInId, { staysConnected: Number(staysConnected) });
  });
}

/** Goes through the same queue as any alert, and counts against the same cap. */
export function sendTestAlert({ store }, me) {
  return store.transaction(me.orgId, async (tx) => {
    const link = await linkOf(tx, me.id);
    if (!link) throw conflict('alerts_not_linked');
    const { obstacle } = await routeOf(tx, link.account, link);
    if (obstacle)
      throw conflict(obstacle === 'capReached' ? 'alert_cap_reached' : 'alert_window_closed');
    const subject = `test:${me.id}:${Math.floor(tx.now / TEST_MS)}`;
    await tx.alerts.add(link, subject, alertText(link.language, 'test'));
  });
}
