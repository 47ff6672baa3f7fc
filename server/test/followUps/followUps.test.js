import { expect, test } from 'vitest';
import { disableAgent } from '../../services/admin/agentAccounts.js';
import { openShop } from '../support/index.js';
import { addWalkIn, listOf } from '../support/records.js';

test('a deal starts New with its creator, is made once, and an edit changes only what it names', async () => {
  const { mai, dara } = await openShop();
  const { id: customerId } = await addWalkIn(mai);
  const fields = { customerId, title: 'Gift boxes', amount: 1234.5, clientId: 'k1' };

  const { status, body: deal } = await mai.post('/deals', fields);
  expect(status).toBe(201);
  expect(deal).toMatchObject({
    amount: '1234.50',
    stage: 'new',
    expectedClose: null,
    ownerId: mai.id,
  });
  expect(await mai.post('/deals', fields)).toMatchObject({ status: 200, body: deal });

  const edit = (changes) => dara.patch(`/deals/${deal.id}`, changes);
  await edit({ stage: 'won', expectedClose: '2027-02-28' });
  await edit({ amount: '0' });
  expect(await listOf(mai, `/deals?customerId=${customerId}`)).toEqual([
    { ...deal, amount: '0.00', stage: 'won', expectedClose: '2027-02-28', version: 3 },
  ]);
  expect((await edit({ expectedClose: '2027-02-30' })).body.code).toBe('date_invalid');
  expect((await edit({ amount: '1.005' })).body.code).toBe('amount_too_precise');
  expect((await edit({ expectedClose: null })).body.expectedClose).toBeNull();
});

test('a task’s reminder follows its due time, and there is none when it is done or past', async () => {
  const { mai, dara } = await openShop();
  const { id: customerId } = await addWalkIn(mai);
  const add = async (title, dueAt) => (await mai.post('/tasks', { customerId, title, dueAt })).body;
  const titlesOf = async (query) =>
    (await listOf(mai, `/tasks?${query}`)).map(({ title }) => title);

  const call = await add('Call', '2099-01-01T15:00:00+07:00');
  expect(call).toMatchObject({
    remindAt: '2099-01-01T08:00:00.000Z',
    assigneeId: mai.id,
    done: false,
  });
  expect((await add('Late', '2020-01-01T00:00:00Z')).remindAt).toBeNull();
  expect((await add('Vague', 'tomorrow')).code).toBe('due_required');
  expect(await titlesOf(`assigneeId=${mai.id}&done=false`)).toEqual(['Late', 'Call']);

  const edit = async (changes) => (await mai.patch(`/tasks/${call.id}`, changes)).body;
  const later = '2099-01-01T09:00:00.000Z';
  expect((await edit({ dueAt: later, assigneeId: dara.id })).remindAt).toBe(later);
  const { doneAt, remindAt } = await edit({ done: true });
  expect([typeof doneAt, remindAt]).toEqual(['string', null]);
  expect(await edit({ title: 'Called' })).toMatchObject({ done: true, doneAt });
  expect(await titlesOf('done=true')).toEqual(['Called']);
  expect(await edit({ done: false })).toMatchObject({ doneAt: null, remindAt: later });
  expect(await titlesOf(`assigneeId=${dara.id}`)).toEqual(['Called']);
});

test('a finished task stays with a disabled agent, but none can be given to one', async () => {
  const { mai, dara, administer } = await openShop();
  const { id: customerId } = await addWalkIn(mai);
  const fields = { customerId, title: 'Call', dueAt: '2099-01-01T08:00:00Z', assigneeId: dara.id };
  const { body: task } = await mai.post('/tasks', { ...fields, done: true });
  await administer(disableAgent, { id: dara.id });

  expect((await mai.patch(`/tasks/${task.id}`, fields)).status).toBe(200);
  expect((await mai.post('/tasks', fields)).body).toMatchObject({
    code: 'owner_disabled',
    field: 'assigneeId',
  });
});

test('asking for the tasks of another organization’s agent is 404', async () => {
  const shop = await openShop();
  const { dara } = await shop.addShop('other');
  expect((await shop.mai.get(`/tasks?assigneeId=${dara.id}`)).status).toBe(404);
});

test('correcting an overdue task’s title keeps the reminder that is still to be had', async () => {
  const { mai, dara, now, passTime } = await openShop();
  const { id: customerId } = await addWalkIn(mai);
  const dueAt = new Date(now() + 60_000).toISOString();
  const task = (await mai.post('/tasks', { customerId, title: 'Cal', dueAt, assigneeId: dara.id }))
    .body;
  passTime(120_000);

  const edit = async (changes) => (await mai.patch(`/tasks/${task.id}`, changes)).body.remindAt;
  expect(await edit({ title: 'Call', dueAt, assigneeId: dara.id, done: false })).toBe(dueAt);
  expect(await edit({ dueAt: new Date(now() - 1000).toISOString() })).toBeNull();
});

test('tasks are listed by when they are due, either way, and deals by stage', async () => {
  const { mai } = await openShop();
  const { id: customerId } = await addWalkIn(mai);
  const at = (day) => `2099-01-0${day}T00:00:00Z`;
  for (const day of [1, 2, 3])
    await mai.post('/tasks', { customerId, title: `${day}`, dueAt: at(day) });
  for (const stage of ['new', 'won'])
    await mai.post('/deals', { customerId, title: stage, amount: 1, stage });
  const titlesAt = async (path) => (await mai.get(path)).body.items.map(({ title }) => title);

  expect(await titlesAt(`/tasks?dueFrom=${at(2)}&dueBefore=${at(3)}`)).toEqual(['2']);
  expect(await titlesAt('/tasks?order=desc')).toEqual(['3', '2', '1']);
  expect(await titlesAt('/deals?stage=new')).toEqual(['new']);
});
