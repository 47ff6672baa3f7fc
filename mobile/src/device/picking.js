import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { mayBeTransparent } from '../../../rules/channels.js';
import { sizeOfFile } from './mediaFiles';

// The shorter side is what is limited, so that a long screenshot stays readable.
const MAX_SHORTER_SIDE = 1728;
// Safari draws no larger canvas.
const MAX_PIXELS = 16_000_000;
const PHOTO = /^image\/(jpeg|png|webp|hei[cf])$/;
const ONLY_PHOTOS = { mediaTypes: ['images'] };

/** Drawing a photo anew turns HEIC into JPEG, and drops where it was taken. */
async function redraw({ uri, name, mimeType }) {
  const isPng = mayBeTransparent(mimeType);
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const scale = Math.min(
    MAX_SHORTER_SIDE / Math.min(image.width, image.height),
    Math.sqrt(MAX_PIXELS / (image.width * image.height)),
  );
  if (scale < 1)
    image = await context.resize({ width: Math.floor(image.width * scale) }).renderAsync();
  const saved = await image.saveAsync({
    format: isPng ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: 0.8,
  });

  return {
    uri: saved.uri,
    width: saved.width,
    height: saved.height,
    name: `${(name ?? 'photo').replace(/\.\w+$/, '')}.${isPng ? 'png' : 'jpg'}`,
    mimeType: isPng ? 'image/png' : 'image/jpeg',
    size: await sizeOfFile(saved.uri),
  };
}

const asPhoto = (picked) => redraw(picked).catch(() => Promise.reject({ code: 'photo_not_read' }));

function photoFrom({ canceled, assets }) {
  return canceled ? null : asPhoto({ ...assets[0], name: assets[0].fileName });
}

// Each of these resolves to a file for the send queue, or to null if the agent backed out.

export async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw { code: 'camera_denied' };
  return photoFrom(await ImagePicker.launchCameraAsync(ONLY_PHOTOS));
}

/** The system's picker gives the one photo, so the app needs no permission for the library. */
export const choosePhoto = async () =>
  photoFrom(await ImagePicker.launchImageLibraryAsync(ONLY_PHOTOS));

export async function chooseFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [{ uri, name, mimeType, size }] = assets;
  if (PHOTO.test(mimeType)) return asPhoto({ uri, name, mimeType });
  return {
    uri,
    name,
    mimeType: mimeType || 'application/octet-stream',
    size: size ?? (await sizeOfFile(uri)),
  };
}
