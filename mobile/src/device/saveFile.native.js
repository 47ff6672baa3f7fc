import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a file that the app holds as `bytes` to the person: here, through the share sheet. */
export async function saveFile({ name, mimeType, bytes }) {
  // Among the downloads, which are removed at sign-out.
  const folder = new Directory(Paths.cache, 'attachments', 'exports');
  folder.create({ intermediates: true, idempotent: true });
  const file = new File(folder, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}
