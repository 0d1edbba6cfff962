import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { discardFile } from './discardFile';

export interface FileToSave {
  name: string;
  mediaType: string;
  bytes: ArrayBuffer;
}

/** Offers the file in the system's share sheet. The app's own copy lasts only while the sheet is open. */
export async function saveFile({ name, mediaType, bytes }: FileToSave): Promise<void> {
  const copy = new File(Paths.cache, name);
  try {
    copy.create({ overwrite: true });
    copy.write(new Uint8Array(bytes));
    await shareAsync(copy.uri, { mimeType: mediaType });
  } finally {
    discardFile(copy.uri);
  }
}
