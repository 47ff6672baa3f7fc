/** Hands a file that the app holds as `bytes` to the person: here, as a download. */
export async function saveFile({ name, mimeType, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address only after its own question has been answered.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
