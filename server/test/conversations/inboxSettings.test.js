import { expect, test } from 'vitest';
import { openShop } from '../support/index.js';
import { put } from '../support/teamwork.js';

test('a setting that a request leaves out keeps its value, and a bad one changes nothing', async () => {
  const { mai, somchai } = await openShop();
  const save = (changes) => put(somchai, '/inbox-settings', changes);
  const hours = { openingHours: { fri: [['18:00', '02:00']] }, holidays: ['2027-02-06'] };
  await save({ ...hours, awayReply: ' Back at six ', answerWithinMinutes: 15 });
  await save({ roundRobin: true });

  for (const [changes, code] of [
    [{ openingHours: { mon: [['8am', '21:00']] } }, 'time_invalid'],
    [{ openingHours: { monday: [] } }, 'invalid_input'],
    [{ holidays: ['2027-02-30'] }, 'holiday_invalid'],
    [{ awayReply: ' ' }, 'away_reply_required'],
    [{ answerWithinMinutes: 0 }, 'answer_time_invalid'],
    [{ roundRobinExcludedIds: ['nobody'] }, 'not_found'],
  ]) {
    expect((await save(changes)).body.code).toBe(code);
  }
  expect((await put(mai, '/inbox-settings', { awayReply: null })).status).toBe(403);
  expect((await mai.get('/inbox-settings')).body).toEqual({
    ...hours,
    awayReply: 'Back at six',
    answerWithinMinutes: 15,
    roundRobin: true,
    roundRobinExcludedIds: [],
  });
});
