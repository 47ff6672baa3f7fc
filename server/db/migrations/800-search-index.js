export const up = ({ db, searchIndex }) => searchIndex.create(db);
