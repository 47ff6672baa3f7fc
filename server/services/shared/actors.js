// An administrator's service takes `(context, actor, input)`. The actor is a signed-in agent or the
// command line, and the audit log names them by `actor.id`.
import { mayAdminister } from '../../../rules/permissions.js';
import { forbidden } from '../../core/errors.js';

const PASSWORD_COUNTS_MS = 10 * 60_000;

/** Whoever can run a command holds the data already, so they need no right. */
export const commandLine = (organization) => ({
  orgId: organization.id,
  id: null,
  isCommandLine: true,
});

export function requireAdministrator(actor) {
  if (actor.isCommandLine) return;
  if (!mayAdminister(actor)) throw forbidden('administrators_only');
  if (!actor.twoStepOn) throw forbidden('administrator_needs_two_step');
}

/** The same, before erasing, exporting, or changing an account or a credential. */
export function requireRecentPassword({ clock }, actor) {
  requireAdministrator(actor);
  if (actor.isCommandLine) return;
  if (Math.abs(clock() - actor.passwordAt) > PASSWORD_COUNTS_MS) throw forbidden('password_again');
}

/** A transaction that is refused if the actor lost the right while the request was on its way. */
export const administratorTransaction = ({ store }, actor, work) =>
  store.transaction(actor.orgId, async (tx) => {
    if (!actor.isCommandLine) {
      const agent = await tx.agents.get(actor.id);
      if (agent.disabledAt !== null) throw forbidden('account_disabled');
      requireAdministrator(agent);
    }
    return work(tx);
  });
