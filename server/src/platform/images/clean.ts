import { LIMITS } from '@job-scouting/contract/limits';
import PQueue from 'p-queue';
import sharp, { type Metadata } from 'sharp';
import { fault, invalid } from '../errors';
import { backdropFor } from './backdrop';
import { heicToPng, isCutShort } from './heic';

const SHARP_FORMATS = ['jpeg', 'png', 'webp'];
const MOST_WAITING = 8;

// Its cache would keep decoded pictures, which are never read twice.
sharp.cache(false);
sharp.concurrency(1);

/** One at a time, since a picture within the limits can take half a gigabyte to decode. */
const decoding = new PQueue({ concurrency: 1 });

const isHeic = (header: Metadata) => header.compression === 'hevc';

function unreadable(): never {
  throw invalid({ image: 'Use an undamaged JPEG, PNG, WebP or HEIC picture' });
}

/** Only the bytes say what it is. */
async function readHeader(bytes: Buffer): Promise<Metadata> {
  if (bytes.length === 0) unreadable();
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(unreadable);
  if (isHeic(header) ? isCutShort(bytes) : !SHARP_FORMATS.includes(header.format)) unreadable();
  const mostPixels = isHeic(header) ? LIMITS.heicPixels : LIMITS.imagePixels;
  if (header.width * header.height > mostPixels) {
    throw fault('TOO_LARGE', `This picture is over the limit of ${mostPixels / 1e6} megapixels.`);
  }
  return header;
}

/** Upright, small, opaque, in sRGB and encoded anew, so that no metadata survives. */
async function clean(bytes: Buffer, side: number, backdrop: (pixels: Buffer) => string): Promise<Buffer> {
  const header = await readHeader(bytes);
  if (decoding.size >= MOST_WAITING) {
    throw fault(
      'RATE_LIMITED',
      `${MOST_WAITING} pictures are already waiting, which is the limit. Try again in a moment.`,
      5,
    );
  }
  const resize = { width: side, height: side, fit: 'inside', withoutEnlargement: true } as const;

  async function convert() {
    const { data, info } = await sharp(isHeic(header) ? await heicToPng(bytes, header, resize) : bytes, {
      failOn: 'error',
    })
      .autoOrient()
      .resize(resize)
      .withIccProfile('srgb', { attach: false })
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const raw = { width: info.width, height: info.height, channels: 4 } as const;
    return sharp(data, { raw })
      .flatten({ background: backdrop(data) })
      .webp()
      .toBuffer();
  }
  return decoding.add(convert, { throwOnTimeout: true }).catch(unreadable);
}

export const cleanPhoto = (bytes: Buffer) => clean(bytes, 640, () => 'white');

export const cleanLogo = (bytes: Buffer) => clean(bytes, 256, backdropFor);
