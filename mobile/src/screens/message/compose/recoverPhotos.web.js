/** A browser keeps no picker's result for a page that it has ended. */
export const recoverPhotos = () => () => {};
