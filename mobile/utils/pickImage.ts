import { LIMITS } from '@job-scouting/contract/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { pictureTexts } from '@/constants/texts/pictures';
import { discardFile } from './discardFile';
import { showToast } from './toast';

/** Twice what the server keeps, so that its own shrinking stays sharp. */
const LONGEST_SIDE = 1280;

async function shrink({ uri, width, height, mimeType = '' }: ImagePickerAsset): Promise<string> {
  const image = ImageManipulator.manipulate(uri).resize(
    width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE },
  );
  // A JPEG would lose a logo's transparency.
  const format = /jpe?g|hei[cf]/.test(mimeType) ? SaveFormat.JPEG : SaveFormat.PNG;
  return (await (await image.renderAsync()).saveAsync({ format, compress: 0.9 })).uri;
}

/**
 * Lets the user choose an image, and gives the address of a small copy, which the caller must discard. The
 * system's picker asks for no permission.
 */
export async function pickImage(): Promise<string | undefined> {
  try {
    const original = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!original) return undefined;
    // A browser cannot measure a HEIC, so that goes to the server as it is.
    const isLarge = Math.max(original.width, original.height) > LONGEST_SIDE;
    if (!isLarge && (original.fileSize ?? 0) <= LIMITS.imageBytes) return original.uri;
    // The picker made a copy in the app's cache, which would outlast a sign-out.
    if (isLarge) return await shrink(original).finally(() => discardFile(original.uri));
    discardFile(original.uri);
    // The server would cut the upload short, which looks like a lost connection.
    showToast('danger', pictureTexts.tooLarge);
  } catch {
    showToast('danger', pictureTexts.unreadable);
  }
  return undefined;
}
