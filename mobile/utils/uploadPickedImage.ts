import { LIMITS } from '@job-scouting/contract/limits';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { pictureTexts } from '@/constants/texts/pictures';
import { discardFile } from './discardFile';
import { showToast } from './toast';

type Upload = (uri: string) => Promise<{ error?: unknown }>;

/** Lets the user choose an image, and sends it. The system's picker asks for no permission. */
export async function uploadPickedImage(upload: Upload, savedText: string): Promise<void> {
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // With these two, a phone hands over a JPEG in place of a HEIC original.
    quality: 0.9,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  }).catch(() => showToast('danger', pictureTexts.unreadable));
  const image = result?.assets?.[0];
  if (!image) return;
  // The server would cut the upload short, which looks like a lost connection.
  if ((image.fileSize ?? 0) > LIMITS.imageBytes) showToast('danger', pictureTexts.tooLarge);
  else if (!(await upload(image.uri)).error) showToast('success', savedText);
  // The picker made a copy in the app's cache, which would outlast a sign-out.
  discardFile(image.uri);
}
