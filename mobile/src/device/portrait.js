import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { mayBeTransparent } from '../../../rules/channels.js';

// The server keeps a square of this side, and a PNG of it stays within a request's limit.
const SIDE = 320;

async function asBase64({ uri, mimeType }) {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  const side = Math.min(width, height);
  const [originX, originY] = [width, height].map((whole) => Math.floor((whole - side) / 2));
  const image = await context
    .crop({ originX, originY, width: side, height: side })
    .resize({ width: SIDE })
    .renderAsync();
  const format = mayBeTransparent(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  return (await image.saveAsync({ format, compress: 0.9, base64: true })).base64;
}

/** A picture from the system's picker as a small square in base64, or null if the agent backed out. */
export async function choosePortrait() {
  const options = { mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] };
  try {
    const { canceled, assets } = await launchImageLibraryAsync(options);
    return canceled ? null : await asBase64(assets[0]);
  } catch {
    throw { code: 'photo_unreadable' };
  }
}
