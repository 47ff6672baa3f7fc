export default function deadlines({ db, now }) {
  const tooFar = (query, { column, longestMs, maxTries }) =>
    query
      .where(column, '>', now + longestMs)
      .$if(maxTries !== undefined, (tried) => tried.where('tries', '<=', maxTries));

  return {
    hasTooFar: async (kind) =>
      (await tooFar(db.selectFrom(kind.table).select(kind.column), kind).limit(1).execute())
        .length > 0,

    makeDue: ({ agoMs = 1, ...kind }) =>
      tooFar(db.updateTable(kind.table).set({ [kind.column]: now - agoMs }), kind).execute(),
  };
}
