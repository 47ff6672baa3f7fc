import { firstCompiledOnce } from '../../db/compiledOnce.js';

const PER_SWEEP = 2000;

const withAgents = (db) =>
  db.selectFrom('signIns').innerJoin('agents', 'agents.id', 'signIns.agentId');

const agentsSignedIn = (db) =>
  withAgents(db)
    .innerJoin('organizations', 'organizations.id', 'agents.orgId')
    .selectAll('agents')
    .select([
      'organizations.requireTwoStep',
      'signIns.id as signInId',
      'signIns.endedAt',
      'signIns.passwordAt',
      'signIns.expiresAt as signInExpiresAt',
    ]);

const byToken = firstCompiledOnce((db, { hash, kind }) =>
  agentsSignedIn(db)
    .innerJoin('tokens', 'tokens.signInId', 'signIns.id')
    .select(['tokens.expiresAt as tokenExpiresAt', 'tokens.generation'])
    .where('tokens.hash', '=', hash)
    .where('tokens.kind', '=', kind),
);

const bySignIn = firstCompiledOnce((db, { signInId }) =>
  agentsSignedIn(db).where('signIns.id', '=', signInId),
);

export default function tokens({ db, now }) {
  // A disabled agent's rows stay, so that their phone is told and wiped however late it calls.
  const ofActiveAgents = () =>
    withAgents(db).where('agents.disabledAt', 'is', null).limit(PER_SWEEP);

  return {
    /** The agent who holds a token, with the state of the token and of its sign-in. */
    holder: (hash, kind) => byToken(db, { hash, kind }),

    holderOfSignIn: (signInId) => bySignIn(db, { signInId }),

    /** Sign-ins that have run out and are not yet marked as ended. */
    lapsedSignIns: () =>
      db
        .selectFrom('signIns')
        .select(['id', 'orgId'])
        .where('endedAt', 'is', null)
        .where('expiresAt', '<=', now)
        .limit(100)
        .execute(),

    async dropBefore(time) {
      const ended = ofActiveAgents().select('signIns.id').where('signIns.endedAt', '<', time);
      await db.deleteFrom('signIns').where('id', 'in', ended).execute();
      const expired = ofActiveAgents()
        .innerJoin('tokens', 'tokens.signInId', 'signIns.id')
        .select('tokens.hash')
        .where('tokens.expiresAt', '<', time);
      await db.deleteFrom('tokens').where('hash', 'in', expired).execute();
    },
  };
}
