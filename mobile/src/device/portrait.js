import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const WIDTH = 640;

async function asBase64Jpeg(uri) {
  const image = await ImageManipulator.manipulate(uri).resize({ width: WIDTH }).renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85, base64: true })).base64;
}

/** A picture from the system's picker as a small JPEG in base64, or null if the agent backed out. */
export async function choosePortrait() {
  const options = { mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] };
  try {
    const { canceled, assets } = await launchImageLibraryAsync(options);
    return canceled ? null : await asBase64Jpeg(assets[0].uri);
  } catch {
    throw { code: 'photo_unreadable' };
  }
}
