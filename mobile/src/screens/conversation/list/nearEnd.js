/** A chat that is scrolled up by no more than this many points still counts as at its end. */
export const NEAR_END = 40;
