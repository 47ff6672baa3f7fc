import latin400 from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import latin500 from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import latin600 from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import latin700 from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import vietnamese400 from '@fontsource/inter/files/inter-vietnamese-400-normal.woff2';
import vietnamese500 from '@fontsource/inter/files/inter-vietnamese-500-normal.woff2';
import vietnamese600 from '@fontsource/inter/files/inter-vietnamese-600-normal.woff2';
import vietnamese700 from '@fontsource/inter/files/inter-vietnamese-700-normal.woff2';
import { Asset } from 'expo-asset';

// A fifth of the size of the phone's files, which hold Greek and Cyrillic too.
const FILES = {
  Inter_400Regular: [latin400, vietnamese400],
  Inter_500Medium: [latin500, vietnamese500],
  Inter_600SemiBold: [latin600, vietnamese600],
  Inter_700Bold: [latin700, vietnamese700],
};

const VIETNAMESE =
  'U+102-103, U+110-111, U+128-129, U+168-169, U+1A0-1A1, U+1AF-1B0, U+300-323, U+1EA0-1EF9, U+20AB';

function add(family, file, unicodeRange) {
  const source = `url("${Asset.fromModule(file).uri}")`;
  const face = new FontFace(family, source, { display: 'swap', unicodeRange });
  document.fonts.add(face);
  // Now, since the network may be gone by the time that a text needs it.
  face.load().catch(() => {});
}

for (const [family, [latin, vietnamese]] of Object.entries(FILES)) {
  add(family, latin);
  add(family, vietnamese, VIETNAMESE);
}

/** A browser draws text in the system's font until ours has come. */
export const useFontsReady = () => true;
