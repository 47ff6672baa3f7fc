import { queueAlerts } from '../../services/notifications/alertQueue.js';
import { forgetOldAlerts, sendDueAlerts } from '../../services/notifications/alertDelivery.js';
import { repeat } from '../repeat.js';

export default function alerts(context) {
  function drain(name, work) {
    const job = repeat(context, { name, everyMs: 1000 }, async () => {
      if (await work(context)) job.wake();
    });
    return job;
  }

  const sending = drain('sending alerts', sendDueAlerts);
  const jobs = [
    sending,
    drain('queueing alerts', queueAlerts),
    repeat(context, { name: 'forgetting alerts', everyMs: 3_600_000 }, () =>
      forgetOldAlerts(context),
    ),
  ];
  context.signals.subscribe('alerts', sending.wake);

  return { stop: () => Promise.all(jobs.map((job) => job.stop())) };
}
