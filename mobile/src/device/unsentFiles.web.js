const STORE = 'files';
const uris = new Map();
let opened = null;

function openDatabase() {
  const request = indexedDB.open('unsent');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE);
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function inTransaction(mode, act) {
  const transaction = (await (opened ??= openDatabase())).transaction(STORE, mode);
  const request = act(transaction.objectStore(STORE));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

const read = (key) => inTransaction('readonly', (files) => files.get(key));

/** Files of queued messages. A picker's `blob:` address dies with its page, so they go in IndexedDB. */
export const unsentFiles = {
  async keep(key, uri) {
    const blob = await (await fetch(uri)).blob();
    await inTransaction('readwrite', (files) => files.put(blob, key));
  },

  /** Null when the file is gone. */
  async uriOf(key) {
    const blob = await read(key);
    if (!blob) return null;
    if (!uris.has(key)) uris.set(key, URL.createObjectURL(blob));
    return uris.get(key);
  },

  async asForm(key, { name, mimeType }) {
    const form = new FormData();
    form.append('file', new File([await read(key)], name, { type: mimeType }));
    return form;
  },

  async remove(key) {
    URL.revokeObjectURL(uris.get(key));
    uris.delete(key);
    await inTransaction('readwrite', (files) => files.delete(key));
  },
};
