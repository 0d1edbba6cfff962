import sharp from 'sharp';

/** A picture of one colour, ready to be encoded in any format. */
export function plainPicture(width = 8, height = 8, background = 'red') {
  return sharp({ create: { width, height, channels: 3, background } });
}
