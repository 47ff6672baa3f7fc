import { expect, test } from 'vitest';
import { affectAccount } from '../../../simulator/accounts/controls.js';
import { recordBackupStatus } from '../../services/installation/backupStatus.js';
import { openShop } from '../support/index.js';
import { answered, gate, LASTING } from '../support/messages.js';

test('there are no metrics unless a port is set', async () => {
  const { server, anyone } = await openShop();
  expect(server.app.metricsPort).toBeUndefined();
  expect((await anyone.get('/metrics')).status).toBe(404);
});

test('metrics give request times, the queues, channel problems and the last good backup', async () => {
  const shop = await openShop({ env: { ...LASTING.env, METRICS_PORT: '0' } });
  const [lina, niran] = [await shop.chat('telegram'), await shop.chat('whatsapp')];
  affectAccount(shop.simulator.world, shop.accounts.whatsapp.externalId, 'revoke');
  await answered(shop.mai, niran, 'Refused');
  await recordBackupStatus(shop.server.context, {
    lastGood: { madeAt: '2027-01-01T00:00:00.000Z' },
  });
  const held = gate();
  lina.next('send', { before: held.wait });
  await shop.mai.reply(lina.id, 'On its way');
  await held.reached;
  shop.passTime(5000);

  const text = await (
    await fetch(`http://127.0.0.1:${shop.server.app.metricsPort}/metrics`)
  ).text();
  held.open();
  const valueOf = (start) =>
    Number(
      text
        .split('\n')
        .find((line) => line.startsWith(`team_inbox_${start}`))
        .split(' ')
        .at(-1),
    );
  expect(
    valueOf(
      'request_duration_seconds_count{method="POST",route="/conversations/:id/messages",status="201"}',
    ),
  ).toBe(2);
  expect(valueOf('queue_length{queue="deliveries"}')).toBe(1);
  expect(valueOf('queue_oldest_seconds{queue="deliveries"}')).toBeGreaterThanOrEqual(5);
  expect(valueOf('queue_length{queue="lookups"}')).toBe(0);
  expect(text).toContain(
    `channel="whatsapp",account="${shop.accounts.whatsapp.id}",problem="credentials"} 1`,
  );
  expect(valueOf('last_good_backup_timestamp_seconds')).toBe(1_798_761_600);
  expect(text).not.toContain(lina.id);
});
