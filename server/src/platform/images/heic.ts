import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { crc32, deflateSync } from 'node:zlib';
import type decodeHeic from 'heic-decode';
import sharp, { type Metadata, type ResizeOptions } from 'sharp';

// The decoder is WebAssembly that would hold up every other request for seconds. A file can hold several
// pictures, and only the main one's size has been checked.
const WORKER = `
  const { parentPort, workerData } = require('node:worker_threads');
  const { decoder, bytes, width, height } = workerData;
  require(decoder).all({ buffer: bytes })
    .then((all) => all.find((image) => image.width * image.height === width * height).decode())
    .then((image) => parentPort.postMessage(image, [image.data.buffer]));
`;

const DISPLAY_P3_PRIMARIES = 12;
const PNG_HEADER_BYTES = 33;

/** A HEIC is a row of boxes that each begin with their size. The decoder accepts missing tiles. */
export function isCutShort(heic: Buffer): boolean {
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

async function decode(bytes: Buffer, { width, height }: Metadata) {
  const decoder = createRequire(import.meta.url).resolve('heic-decode');
  const workerData = { decoder, bytes, width, height };
  const worker = new Worker(WORKER, { eval: true, execArgv: [], stdout: true, workerData });
  try {
    return (await once(worker, 'message'))[0] as Awaited<ReturnType<typeof decodeHeic>>;
  } finally {
    await worker.terminate();
  }
}

/** A HEIC either holds its colour profile or names it by number. */
async function profileOf(heic: Buffer, { icc }: Metadata): Promise<Buffer | undefined> {
  const named = heic.indexOf('colrnclx');
  if (icc || named < 0 || heic.readUInt16BE(named + 8) !== DISPLAY_P3_PRIMARIES) return icc;
  const dot = sharp({ create: { width: 1, height: 1, channels: 3, background: 'black' } });
  return (await sharp(await dot.withIccProfile('p3').png().toBuffer()).metadata()).icc;
}

/** sharp reads a profile only from inside a file, so it goes into one as an iCCP chunk. */
function withProfile(png: Buffer, profile: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from('iCCPicc\0\0'), deflateSync(profile)]);
  const chunk = Buffer.concat([Buffer.alloc(4), content, Buffer.alloc(4)]);
  chunk.writeUInt32BE(content.length - 4);
  chunk.writeUInt32BE(crc32(content), chunk.length - 4);
  return Buffer.concat([png.subarray(0, PNG_HEADER_BYTES), chunk, png.subarray(PNG_HEADER_BYTES)]);
}

export async function heicToPng(heic: Buffer, header: Metadata, resize: ResizeOptions): Promise<Buffer> {
  const { data, width, height } = await decode(heic, header);
  const png = await sharp(data, { raw: { width, height, channels: 4 } })
    .resize(resize)
    .png()
    .toBuffer();
  const profile = await profileOf(heic, header);
  return profile ? withProfile(png, profile) : png;
}
