export default function agentPhotos({ db }) {
  return {
    async jpeg(id) {
      const photo = await db
        .selectFrom('agentPhotos')
        .select('jpegBase64')
        .where('id', '=', id)
        .executeTakeFirst();
      return photo && Buffer.from(photo.jpegBase64, 'base64');
    },
  };
}
