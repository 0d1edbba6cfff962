import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

/** The chosen image's local address, if one was chosen. The system's picker needs no permission. */
export async function pickImage(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // With these two, a phone hands over a JPEG in place of a HEIC original.
    quality: 0.9,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0]?.uri;
}
