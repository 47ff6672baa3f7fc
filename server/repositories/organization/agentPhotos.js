export default function agentPhotos({ db, orgId }) {
  return {
    add: (id, agentId, jpeg) =>
      db
        .insertInto('agentPhotos')
        .values({ id, orgId, agentId, jpegBase64: jpeg.toString('base64') })
        .execute(),

    removeOf: (agentId) =>
      db
        .deleteFrom('agentPhotos')
        .where('orgId', '=', orgId)
        .where('agentId', '=', agentId)
        .execute(),
  };
}
