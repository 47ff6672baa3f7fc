import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const DOWNLOADS = 'attachments';
const PICKED = 'ImagePicker';
// The pickers and the scaler leave copies of their own in the cache.
const FOLDERS = [DOWNLOADS, PICKED, 'ImageManipulator', 'DocumentPicker'];
const GRANT_READ_URI_PERMISSION = 1;

// The customer chose the name, so it must not be able to name another folder. Expo leaves some marks
// unescaped in a file's address, where Android's URI class refuses them.
const plainName = (name) =>
  [
    ...name
      .replaceAll('[', '(')
      .replaceAll(']', ')')
      .replace(/[\\/:*?"<>|%#^`{}\p{Cc}]|^\.+/gu, '_'),
  ]
    .slice(-80)
    .join('');

async function download({ id, name, size, mimeType }, getAddress) {
  const folder = new Directory(Paths.cache, DOWNLOADS, id);
  const file = new File(folder, plainName(name ?? mimeType?.replace('/', '.') ?? id));
  if (file.exists && file.size === size) return file;
  folder.create({ intermediates: true, idempotent: true });
  return File.downloadFileAsync(await getAddress(), file, { idempotent: true });
}

/** Hands an attachment to another app. `getAddress` is called only if it has to be downloaded. */
export async function openFile(attachment, getAddress) {
  const { id, url, mimeType } = attachment;
  const file = id ? await download(attachment, getAddress) : new File(url);
  const share = () => shareAsync(file.uri, { mimeType });
  if (Platform.OS !== 'android') return share();
  // With no app to show it, the file can still be saved or passed on.
  return startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    type: mimeType,
    flags: GRANT_READ_URI_PERMISSION,
  }).catch(share);
}

export const sizeOfFile = async (uri) => new File(uri).size;

// Android's camera app writes into the picker's folder itself. An empty file is a photo not taken.
function takenSince(time) {
  const folder = new Directory(Paths.cache, PICKED);
  return (folder.exists ? folder.list() : []).filter(
    ({ size, lastModified }) => size > 0 && lastModified > time,
  );
}

export const photosTakenSince = (time) =>
  takenSince(time).map(({ uri }) => ({ uri, mimeType: 'image/jpeg' }));

/** A reload ends the picker's call, which deletes the file that it gave the camera. */
export function keepPhotosTakenSince(time) {
  for (const photo of takenSince(time)) photo.rename(`kept-${photo.name}`);
}

/** Removes the customers' pictures and files from this phone. */
export async function clearCachedMedia() {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
