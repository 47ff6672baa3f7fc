import { isLead } from '../../../rules/permissions.js';
import { forbidden } from '../../core/errors.js';

export function requireLead(agent) {
  if (!isLead(agent)) throw forbidden('leads_only');
}
