import { LIMITS } from '@job-scouting/contract/limits';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { pictureTexts } from '@/constants/texts/pictures';
import { showToast } from './toast';

function refuse(reason: string): undefined {
  showToast('danger', reason);
}

/** The chosen image's local address, if one was chosen and can be sent. The system's picker asks for no permission. */
export async function pickImage(): Promise<string | undefined> {
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // With these two, a phone hands over a JPEG in place of a HEIC original.
    quality: 0.9,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  }).catch(() => refuse(pictureTexts.unreadable));
  const image = result?.assets?.[0];
  // The server would cut the upload short, which looks like a lost connection.
  return (image?.fileSize ?? 0) > LIMITS.imageBytes ? refuse(pictureTexts.tooLarge) : image?.uri;
}
