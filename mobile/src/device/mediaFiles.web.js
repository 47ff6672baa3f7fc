/** Saves an attachment. A link, unlike a new window, is not blocked after waiting for its address. */
export async function openFile({ name }, getAddress) {
  const href = await getAddress();
  Object.assign(document.createElement('a'), { href, download: name ?? '' }).click();
}

export const sizeOfFile = async (uri) => (await (await fetch(uri)).blob()).size;

/** A page cannot reach its browser's cache, and keeps no copies of its own. */
export async function clearCachedMedia() {}
