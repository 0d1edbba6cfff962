import { MINUTE } from '@job-scouting/contract/time';
import type { FileToSave } from './saveFile';

export async function saveFile({ name, mediaType, bytes }: FileToSave): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mediaType }));
  link.download = name;
  link.click();
  // Safari reads the address only after it has asked whether to download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}
