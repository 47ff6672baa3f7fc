import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { mayBeTransparent } from '../../../rules/channels.js';
import { MAX_FILES } from '../../../rules/messages.js';
import { sizeOfFile } from './mediaFiles';
import { inPicker } from './pickerCalls';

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

// The next two resolve to a file for the send queue, or to null if the agent backed out.

export async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw { code: 'camera_denied' };
  return photoFrom(await inPicker(ImagePicker.launchCameraAsync, ONLY_PHOTOS));
}

/** The system's picker gives the one photo, so the app needs no permission for the library. */
export const choosePhoto = async () =>
  photoFrom(await inPicker(ImagePicker.launchImageLibraryAsync, ONLY_PHOTOS));

async function asFile({ uri, name, fileName, mimeType, size }, isPhoto) {
  if (isPhoto || PHOTO.test(mimeType)) return asPhoto({ uri, name: name ?? fileName, mimeType });
  return {
    uri,
    name,
    mimeType: mimeType || 'application/octet-stream',
    size: size ?? (await sizeOfFile(uri)),
  };
}

/** One file, or null if the agent backed out. */
export async function chooseFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  return canceled ? null : asFile(assets[0]);
}

/** A picker's own failure has no code, and so no words for the agent. */
export const pickingProblem = (error) =>
  error instanceof Error ? { code: 'file_not_picked' } : error;

/** Makes picked things into `files` for the send queue. `problem` is why any was left out. */
export async function readPicked(picked, { arePhotos } = {}) {
  const files = [];
  let problem = picked.length > MAX_FILES ? { code: 'too_many_files' } : undefined;
  // One at a time, since a camera's photo takes 50 MB while it is open.
  for (const one of picked.slice(0, MAX_FILES)) {
    try {
      files.push(await asFile(one, arePhotos));
    } catch (error) {
      problem = pickingProblem(error);
    }
  }
  return { files, problem };
}

// The next two call `onPicked` as the picker closes, since reading the files takes seconds more.

export async function choosePhotos(onPicked) {
  const { assets } = await inPicker(ImagePicker.launchImageLibraryAsync, {
    ...ONLY_PHOTOS,
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: MAX_FILES,
  });
  onPicked?.();
  return readPicked(assets ?? [], { arePhotos: true });
}

export async function chooseFiles(onPicked) {
  const { assets } = await getDocumentAsync({ base64: false, multiple: true });
  onPicked?.();
  return readPicked(assets ?? []);
}
