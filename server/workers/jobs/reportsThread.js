import { prepareReports } from '../../services/reports/reports.js';

// After the webhooks and devices that were waiting for the start.
const AFTER_MS = 5000;

export default function reportsThread(context) {
  const failed = (err) => context.log.error({ err }, "the reports' thread did not start");
  const timer = setTimeout(() => prepareReports(context).catch(failed), AFTER_MS);
  return { stop: () => clearTimeout(timer) };
}
