// Runs on a thread of its own, so it imports as little as it can.
import { channelKinds } from '../../../rules/channels.js';
import { DAY_MS, dayText } from '../../../rules/days.js';
import { openingTimes } from '../../../rules/openingHours.js';
import figuresOf from '../../repositories/organization/figures.js';
import { openClock, wallClock } from './clocks.js';
import { changedDay, ENTRY_LENGTH, NO_WAIT, readSource, unpackDay } from './entries.js';
import { countChanged } from './recount.js';
import { Tally } from './tally.js';

const HOUR_MS = 3_600_000;
const HOURS_A_WEEK = 168;
// 1970 began on a Thursday, and our week begins on Monday.
const FIRST_HOUR = 72;
const CHATS_AT_ONCE = 500;
const DAYS_AT_ONCE = 16;

/** The stored days and sales, brought up to date with the chats that are not counted yet. */
async function load(figures, firstDay, lastDay) {
  const changes = new Map();
  const recounted = new Map();
  for (let afterId = ''; afterId !== undefined;) {
    const chats = await countChanged(figures, changes, { afterId, limit: CHATS_AT_ONCE });
    for (const { entries: _entries, ...chat } of chats) recounted.set(chat.id, chat);
    afterId = chats[CHATS_AT_ONCE - 1]?.id;
  }

  // A few at a time, since a year's rows all at once keep the garbage collector busy.
  async function* days() {
    for (let from = firstDay; from <= lastDay; from += DAYS_AT_ONCE) {
      const to = Math.min(from + DAYS_AT_ONCE - 1, lastDay);
      const stored = new Map((await figures.daysBetween(from, to)).map((row) => [row.day, row]));
      for (let day = from; day <= to; day += 1) {
        const unpacked = unpackDay(stored.get(day));
        yield changes.has(day) ? changedDay(unpacked, changes.get(day)) : unpacked;
      }
    }
  }
  async function* sales() {
    for (let from = firstDay; from <= lastDay; from += DAYS_AT_ONCE) {
      const end = Math.min(from + DAYS_AT_ONCE, lastDay + 1);
      const some = await figures.salesBetween(from * DAY_MS, end * DAY_MS);
      for (const sale of some) Object.assign(sale, recounted.get(sale.conversationId));
      yield some;
    }
  }
  return { days: days(), sales: sales() };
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

  const known = new Map();

  /** The lines for an agent and a channel, or null if the report leaves them out. */
  function whose(agentId, channel) {
    if (only.agentId && only.agentId !== agentId) return null;
    if (only.channel && only.channel !== channel) return null;
    const ofAgent = known.get(agentId) ?? known.set(agentId, {}).get(agentId);
    return (ofAgent[channel] ??= [
      lines.team,
      lines.agents.get(agentId),
      lines.channels.get(channel),
    ].filter(Boolean));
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

  return { lines, first, whose, periodOf, add };
}

const addOrder = (tally, cents) => tally.addOrder(cents);
const addChatWithOrder = (tally) => (tally.chatsWithOrder += 1);

/** Its loop runs half a million times for a busy year, so it makes no object and calls little. */
function addDay({ lines, first }, numbers, sources, { onWall, openMsBetween }) {
  const { previous, days, hours } = lines;
  for (let entry = 0; entry < numbers.length; entry += ENTRY_LENGTH) {
    const { isReply, owners, own } = sources[numbers[entry] | 0];
    if (owners === null) continue;
    const at = numbers[entry + 1];
    const since = numbers[entry + 2];
    const hour = Math.floor(onWall(at) / HOUR_MS);
    const day = Math.floor(hour / 24) - first;
    if (day < -days.length || day >= days.length) continue;

    const seconds = since === NO_WAIT ? NO_WAIT : Math.round(openMsBetween(since, at) / 1000);
    if (day < 0) {
      previous.addEntry(isReply, seconds);
      continue;
    }
    own.addEntry(isReply, seconds);
    days[day].addEntry(isReply, seconds);
    hours[(hour + FIRST_HOUR) % HOURS_A_WEEK].addEntry(isReply, seconds);
  }
}

async function addEntries(report, days, clocks) {
  // An entry goes to its source's tally alone, which then joins the team, an agent and a channel.
  const known = new Map();
  function learn(source) {
    const { isReply, agentId, channel } = readSource(source);
    const learnt = { isReply, owners: report.whose(agentId, channel), own: new Tally() };
    return known.set(source, learnt).get(source);
  }

  for await (const { numbers, sources } of days) {
    const learnt = sources.map((source) => known.get(source) ?? learn(source));
    addDay(report, numbers, learnt, clocks);
  }
  for (const { owners, own } of known.values()) owners?.forEach((tally) => tally.absorb(own));
}

function addSales({ whose, periodOf, add }, sales, converted, { onWall }) {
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
  await addEntries(report, days, clocks);
  const converted = new Set();
  for await (const some of sales) addSales(report, some, converted, clocks);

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
