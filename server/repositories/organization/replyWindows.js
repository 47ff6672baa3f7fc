export default function replyWindows({ db, orgId }) {
  return {
    /** The ids of an account's chats in which the customer has been active since `at`. */
    openedSince: (accountId, at) =>
      db
        .selectFrom('conversations')
        .select('id')
        .where('orgId', '=', orgId)
        .where('accountId', '=', accountId)
        .where('customerWroteAt', '>', at)
        .execute(),
  };
}
