import { createStore, del, get, set } from 'idb-keyval';

const files = createStore('unsent', 'files');
const uris = new Map();

/** Files of queued messages. A picker's `blob:` address dies with its page, so they go in IndexedDB. */
export const unsentFiles = {
  async keep(key, uri) {
    const blob = await (await fetch(uri)).blob();
    await set(key, blob, files);
  },

  /** Null when the file is gone. */
  async uriOf(key) {
    const blob = await get(key, files);
    if (!blob) return null;
    if (!uris.has(key)) uris.set(key, URL.createObjectURL(blob));
    return uris.get(key);
  },

  async asForm(key, { name, mimeType }) {
    const form = new FormData();
    form.append('file', new File([await get(key, files)], name, { type: mimeType }));
    return form;
  },

  async remove(key) {
    URL.revokeObjectURL(uris.get(key));
    uris.delete(key);
    await del(key, files);
  },
};
