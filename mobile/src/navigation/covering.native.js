/** On a phone a covered screen keeps its layout, and so its list keeps its place. */
export const covering = { options: {}, layout: undefined };
