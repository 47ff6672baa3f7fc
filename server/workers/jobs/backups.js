import { backUpIfDue } from '../../services/installation/scheduledBackups.js';
import { repeat } from '../repeat.js';

export default function backups(context) {
  if (!context.settings.backupDir) return [];
  return repeat(context, { name: 'backup', everyMs: 5000 }, (signal) =>
    backUpIfDue(context, signal),
  );
}
