import { expect, test } from 'vitest';
import { openShop } from './support/index.js';
import { historyOf, patchChat } from './support/teamwork.js';

test('of two who take a chat at once, one wins, the other is told who, and one line says so', async () => {
  const { mai, dara, chat } = await openShop();
  const lina = await chat('telegram');

  const answers = await Promise.all(
    [mai, dara].map((agent) => patchChat(agent, lina, { assigneeId: agent.id })),
  );

  const winner = answers[0].status === 200 ? mai : dara;
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(answers.find(({ status }) => status === 409).body).toMatchObject({
    code: 'already_assigned',
    assigneeId: winner.id,
    message: `${winner.displayName} already has this conversation`,
  });
  expect(await historyOf(mai, lina)).toMatchObject([
    { type: 'assigned', assigneeId: winner.id, by: winner.id },
  ]);
});
