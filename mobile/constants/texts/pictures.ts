import { LIMITS } from '@job-scouting/contract/limits';

export const pictureTexts = {
  unreadable: 'That could not be opened. Choose a JPEG, PNG, WebP or HEIC picture.',
  tooLarge: `That picture is over ${LIMITS.imageBytes / 1024 ** 2} MB. Choose a smaller one.`,
};
