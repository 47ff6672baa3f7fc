/** How long one report of typing lasts. A device repeats it well within that. */
export const TYPING_MS = 6000;
