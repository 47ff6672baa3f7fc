export default function tokens({ db }) {
  const agentsSignedIn = () =>
    db
      .selectFrom('signIns')
      .innerJoin('agents', 'agents.id', 'signIns.agentId')
      .selectAll('agents')
      .select([
        'signIns.id as signInId',
        'signIns.endedAt',
        'signIns.expiresAt as signInExpiresAt',
      ]);

  return {
    /** The agent who holds a token, with the state of the token and of its sign-in. */
    holder: (hash, kind) =>
      agentsSignedIn()
        .innerJoin('tokens', 'tokens.signInId', 'signIns.id')
        .select(['tokens.expiresAt as tokenExpiresAt', 'tokens.generation'])
        .where('tokens.hash', '=', hash)
        .where('tokens.kind', '=', kind)
        .executeTakeFirst(),

    holderOfSignIn: (signInId) =>
      agentsSignedIn().where('signIns.id', '=', signInId).executeTakeFirst(),
  };
}
