import { backUpIfDue } from '../../services/installation/scheduledBackups.js';
import { repeat } from '../repeat.js';

export default function backups(context) {
  if (!context.settings.backupDir) return { stop() {} };
  const stopping = new AbortController();
  const job = repeat(context, { name: 'backup', everyMs: 5000 }, () =>
    backUpIfDue(context, stopping.signal),
  );

  return {
    stop() {
      stopping.abort();
      return job.stop();
    },
  };
}
