import sharp from 'sharp';

/** A picture of one colour, ready to be encoded in any format. */
export function plainPicture(width = 8, height = 8, background = 'red') {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** A JPEG as a phone held upright writes it: stored on its side, with a name and a place. Upright, red is above blue. */
export async function cameraPicture(): Promise<Buffer> {
  const rightHalf = { input: await plainPicture(600, 900, 'blue').png().toBuffer(), gravity: 'east' };
  return plainPicture(1200, 900)
    .composite([rightHalf])
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Artist: 'Hana Mori' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 40/1 0/1' },
    })
    .jpeg()
    .toBuffer();
}
