import { File, Paths } from 'expo-file-system';

// Built anew each time: iOS moves the app's folder on every update.
const fileOf = (key) => new File(Paths.document, `unsent-${key}`);

/** Files of queued messages. The system may clear the picker's own copy at any time. */
export const unsentFiles = {
  keep: (key, uri) => new File(uri).copy(fileOf(key)),

  /** Null when the file is gone. */
  uriOf: async (key) => (fileOf(key).exists ? fileOf(key).uri : null),

  async asForm(key, { name, mimeType }) {
    const form = new FormData();
    // React Native percent-encodes a file's own name.
    if (name) form.append('name', name);
    form.append('file', { uri: fileOf(key).uri, name, type: mimeType });
    return form;
  },

  async remove(key) {
    if (fileOf(key).exists) fileOf(key).delete();
  },
};
