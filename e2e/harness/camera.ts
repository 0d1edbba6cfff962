import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { test as base } from './index';

const [WIDTH, HEIGHT] = [640, 480];

/** A film of one grey frame, in the format that Chromium's fake camera plays. */
async function film(picture: string | Buffer): Promise<Buffer> {
  const brightness = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'grey' })
    .greyscale()
    .raw()
    .toBuffer();
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`),
    brightness,
    Buffer.alloc((WIDTH * HEIGHT) / 2, 128),
  ]);
}

/** `holdUp(picture)` sets what a camera will see, from the next time that one starts. */
export const test = base.extend<
  { holdUp: (picture: string | Buffer) => Promise<void> },
  { filmFile: string }
>({
  filmFile: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'camera-'));
      await use(join(folder, 'film.y4m'));
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ launchOptions: { args = [], ...options }, filmFile }, use) =>
      use({
        ...options,
        args: [
          ...args,
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${filmFile}`,
        ],
      }),
    { scope: 'worker' },
  ],
  holdUp: ({ filmFile }, use) => use(async (picture) => writeFile(filmFile, await film(picture))),
});
