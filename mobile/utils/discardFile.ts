import { File } from 'expo-file-system';

export function discardFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
