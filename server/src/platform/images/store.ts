import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { images } from '../../db/images';
import type { Context, Transaction } from '../context';
import { batchedLookUp, isInList } from '../database/queries';
import { found, only } from '../errors';

/** A list's avatar, on a screen with three pixels to the point. */
const SMALL_SIDE = 168;

const lookUpOf = (column: 'bytes' | 'small') =>
  batchedLookUp((db) =>
    db.select({ key: images.id, bytes: images[column] }).from(images).where(isInList(images.id, 'keys')),
  );
const [fullSize, smallSize] = [lookUpOf('bytes'), lookUpOf('small')];

/** The small size is made when it is first asked for, and kept. */
export async function readImage(context: Context, id: string, size?: 'small'): Promise<Uint8Array> {
  const { bytes } = found(await (size ? smallSize : fullSize)(context, id));
  if (bytes) return bytes;
  const small = await sharp(await readImage(context, id))
    .resize({ width: SMALL_SIDE, height: SMALL_SIDE, withoutEnlargement: true })
    .webp()
    .toBuffer();
  await context.db.update(images).set({ small }).where(eq(images.id, id));
  return small;
}

/** Stores the new picture, if any, in place of the old one, and returns its id. */
export async function replaceImage(tx: Transaction, oldId: string | null, bytes: Buffer | null) {
  if (oldId) await tx.db.delete(images).where(eq(images.id, oldId));
  return bytes && only(await tx.db.insert(images).values({ bytes }).returning({ id: images.id })).id;
}
