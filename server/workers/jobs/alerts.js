import { queueAlerts } from '../../services/notifications/alertQueue.js';
import { forgetOldAlerts, sendDueAlerts } from '../../services/notifications/alertDelivery.js';
import { drain, repeat } from '../repeat.js';

export default function alerts(context) {
  const sending = drain(context, { name: 'sending alerts', everyMs: 1000 }, sendDueAlerts);
  context.signals.subscribe('alerts', sending.wake);
  return [
    sending,
    drain(context, { name: 'queueing alerts', everyMs: 1000 }, queueAlerts),
    repeat(context, { name: 'forgetting alerts', everyMs: 3_600_000 }, () =>
      forgetOldAlerts(context),
    ),
  ];
}
