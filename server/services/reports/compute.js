// Runs on a thread of its own, so it imports as little as it can.
import { channelKinds } from '../../../rules/channels.js';
import { openingTimes } from '../../../rules/openingHours.js';
import { DAY_MS, dayText } from '../../../rules/reports.js';
import figuresOf from '../../repositories/organization/figures.js';
import { openClock, wallClock } from './clocks.js';
import { changedDay, eachEntry, NO_WAIT, readSource, unpackDay } from './entries.js';
import { countChanged } from './recount.js';
import { Tally } from './tally.js';

const HOUR_MS = 3_600_000;
const HOURS_A_WEEK = 168;
// 1970 began on a Thursday, and our week begins on Monday.
const FIRST_HOUR = 72;
const CHATS_AT_ONCE = 500;

/** The stored days and sales, brought up to date with the chats that are not counted yet. */
async function load(figures, firstDay, lastDay) {
  const changes = new Map();
  const recounted = new Map();
  for (let afterId = ''; afterId !== undefined;) {
    const chats = await countChanged(figures, changes, { afterId, limit: CHATS_AT_ONCE });
    for (const { entries: _entries, ...chat } of chats) recounted.set(chat.id, chat);
    afterId = chats[CHATS_AT_ONCE - 1]?.id;
  }

  const stored = new Map((await figures.daysBetween(firstDay, lastDay)).map((r) => [r.day, r]));
  function* days() {
    for (let day = firstDay; day <= lastDay; day += 1) {
      const unpacked = unpackDay(stored.get(day));
      yield changes.has(day) ? changedDay(unpacked, changes.get(day)) : unpacked;
    }
  }
  const sales = await figures.salesBetween(firstDay * DAY_MS, (lastDay + 1) * DAY_MS);
  for (const sale of sales) Object.assign(sale, recounted.get(sale.conversationId));
  return { days: days(), sales };
}

/** The lines of a report, and which of them something belongs to. */
function linesOf({ first, last, agentIds, only }) {
  const length = last - first + 1;
  const tallies = (count) => Array.from({ length: count }, () => new Tally());
  const keyed = (keys) => new Map(keys.map((key) => [key, new Tally()]));
  const lines = {
    team: new Tally(),
    previous: new Tally(),
    agents: keyed(agentIds),
    channels: keyed(channelKinds),
    days: tallies(length),
    hours: tallies(HOURS_A_WEEK),
  };

  /** The lines for an agent and a channel, or null if the report leaves them out. */
  function whose(agentId, channel) {
    if (only.agentId && only.agentId !== agentId) return null;
    if (only.channel && only.channel !== channel) return null;
    return [lines.team, lines.agents.get(agentId), lines.channels.get(channel)].filter(Boolean);
  }

  /** 0 for the report's period, -1 for the one before it. */
  const periodOf = (wallTime) => Math.floor((Math.floor(wallTime / DAY_MS) - first) / length);

  function add(owners, wallTime, addTo, value) {
    const period = periodOf(wallTime);
    if (period === -1) addTo(lines.previous, value);
    if (period !== 0) return;
    for (const tally of owners) addTo(tally, value);
    addTo(lines.days[Math.floor(wallTime / DAY_MS) - first], value);
    addTo(lines.hours[(Math.floor(wallTime / HOUR_MS) + FIRST_HOUR) % HOURS_A_WEEK], value);
  }

  return { lines, whose, periodOf, add };
}

const addChat = (tally) => (tally.newChats += 1);
const addReply = (tally, seconds) => tally.addReply(seconds);
const addOrder = (tally, cents) => tally.addOrder(cents);
const addChatWithOrder = (tally) => (tally.chatsWithOrder += 1);

function addEntries({ whose, add }, days, { onWall, openMsBetween }) {
  // An entry goes to its source's tally alone, which then joins the team, an agent and a channel.
  const known = new Map();
  function learn(source) {
    const { isReply, agentId, channel } = readSource(source);
    const learnt = { isReply, owners: whose(agentId, channel), own: [new Tally()] };
    return known.set(source, learnt).get(source);
  }

  for (const day of days) {
    const sources = day.sources.map((source) => known.get(source) ?? learn(source));
    eachEntry(day, (place, at, since) => {
      const { isReply, owners, own } = sources[place];
      if (!owners) return;
      const seconds = since === NO_WAIT ? NO_WAIT : Math.round(openMsBetween(since, at) / 1000);
      add(own, onWall(at), isReply ? addReply : addChat, seconds);
    });
  }
  for (const { owners, own } of known.values()) owners?.forEach((tally) => tally.absorb(own[0]));
}

function addSales({ whose, periodOf, add }, sales, { onWall }) {
  const converted = new Set();
  for (const sale of sales) {
    const { createdAt, createdBy, totalCents, conversationId, channel, firstAgentId } = sale;
    const soldAt = onWall(createdAt);
    const sellers = whose(createdBy, channel);
    if (sellers) add(sellers, soldAt, addOrder, BigInt(totalCents));

    if (sale.startedAt === null || converted.has(conversationId)) continue;
    const startedAt = onWall(sale.startedAt);
    const owners = whose(firstAgentId, channel);
    if (!owners || periodOf(startedAt) !== periodOf(soldAt)) continue;
    converted.add(conversationId);
    add(owners, startedAt, addChatWithOrder);
  }
}

/** The figures for the days `first` to `last` of the zone, and for as many days before them. */
export default async function computeReport(scope, { timezone, settings, ...wanted }) {
  const { first, last } = wanted;
  const before = first - (last - first + 1);
  // A day more at each end covers every zone.
  const { days, sales } = await load(figuresOf(scope), before - 1, last + 1);
  const times = openingTimes(settings, timezone);
  const clocks = {
    onWall: wallClock(timezone),
    openMsBetween: openClock(times, (before - 1) * DAY_MS, (last + 2) * DAY_MS),
  };
  const report = linesOf(wanted);
  addEntries(report, days, clocks);
  addSales(report, sales, clocks);

  const { lines } = report;
  const figures = (tally) => tally.figures(settings.answerWithinMinutes);
  return {
    team: figures(lines.team),
    previous: { from: dayText(before), to: dayText(first - 1), team: figures(lines.previous) },
    agents: [...lines.agents].map(([agentId, tally]) => ({ agentId, ...figures(tally) })),
    channels: [...lines.channels].map(([channel, tally]) => ({ channel, ...figures(tally) })),
    days: lines.days.map((tally, at) => ({ date: dayText(first + at), ...figures(tally) })),
    hours: lines.hours.map(figures),
  };
}
