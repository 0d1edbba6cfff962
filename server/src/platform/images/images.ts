import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { LIMITS } from '@job-scouting/contract/limits';
import { eq } from 'drizzle-orm';
import type decodeHeic from 'heic-decode';
import sharp, { type Metadata, type ResizeOptions } from 'sharp';
import { images } from '../../db/images';
import type { Transaction } from '../context';
import { fault, invalid, only } from '../errors';

const SHARP_FORMATS = ['jpeg', 'png', 'webp'];

// The decoder is WebAssembly that would hold up every other request for seconds. A file can hold several
// pictures, and only the main one's size has been checked.
const HEIC_WORKER = `
  const { parentPort, workerData } = require('node:worker_threads');
  const { decoder, bytes, width, height } = workerData;
  require(decoder).all({ buffer: bytes })
    .then((all) => all.find((image) => image.width * image.height === width * height).decode())
    .then((image) => parentPort.postMessage(image, [image.data.buffer]));
`;

async function readHeic(bytes: Buffer, size: Pick<Metadata, 'width' | 'height'>) {
  const decoder = createRequire(import.meta.url).resolve('heic-decode');
  const worker = new Worker(HEIC_WORKER, {
    eval: true,
    execArgv: [],
    stdout: true,
    workerData: { decoder, bytes, ...size },
  });
  try {
    const [{ data, width, height }] = (await once(worker, 'message')) as [
      Awaited<ReturnType<typeof decodeHeic>>,
    ];
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    await worker.terminate();
  }
}

/** A HEIC is a row of boxes that each begin with their size. The decoder accepts missing tiles. */
function isCutShort(heic: Buffer): boolean {
  let end = 0;
  while (end + 16 <= heic.length) {
    const stated = heic.readUInt32BE(end);
    const size = stated === 1 ? Number(heic.readBigUInt64BE(end + 8)) : stated;
    // Zero stands for all the rest.
    if (size < 8) return false;
    const isPictureData = heic.toString('latin1', end + 4, end + 8) === 'mdat';
    end += size;
    if (isPictureData) return end > heic.length;
  }
  return false;
}

function unreadable(): never {
  throw invalid({ image: 'Use an undamaged JPEG, PNG, WebP or HEIC picture' });
}

/** Upright, small, opaque and encoded anew, so that no metadata survives. Only the bytes say what it is. */
export async function cleanImage(bytes: Buffer, resize: ResizeOptions): Promise<Buffer> {
  if (bytes.length === 0) unreadable();
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(unreadable);
  const isHeic = header.compression === 'hevc';
  if (isHeic ? isCutShort(bytes) : !SHARP_FORMATS.includes(header.format)) unreadable();
  const { width, height } = header;
  if (width * height > LIMITS.imagePixels) {
    throw fault('TOO_LARGE', `This picture is over the limit of ${LIMITS.imagePixels / 1e6} megapixels.`);
  }
  const image = isHeic
    ? await readHeic(bytes, { width, height }).catch(unreadable)
    : sharp(bytes, { failOn: 'error' }).autoOrient();
  return image
    .resize({ withoutEnlargement: true, ...resize })
    .flatten({ background: 'white' })
    .webp()
    .toBuffer()
    .catch(unreadable);
}

/** Stores the new picture, if any, in place of the old one, and returns its id. */
export async function replaceImage(tx: Transaction, oldId: string | null, bytes: Buffer | null) {
  if (oldId) await tx.db.delete(images).where(eq(images.id, oldId));
  return bytes && only(await tx.db.insert(images).values({ bytes }).returning({ id: images.id })).id;
}
