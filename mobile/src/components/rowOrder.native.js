/** A phone's screen reader goes by where the rows are on screen. */
export const rowOrder = {};
