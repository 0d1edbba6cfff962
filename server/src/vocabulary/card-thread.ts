import { Piscina } from 'piscina';
import type { CatalogFile } from '../platform/config/catalog';
import type { Context } from '../platform/context';
import type readCardsOnThread from './card-worker';
import type { CardToRead } from './card-worker';

const threads = new WeakMap<CatalogFile, Piscina>();

/** Runs `card-worker`, so that no call waits while someone's card becomes tokens. An idle one lets the process end. */
export function cardThreadOf({
  catalog,
  cardWorkerFile,
}: Pick<Context, 'catalog' | 'cardWorkerFile'>): Piscina {
  const thread =
    threads.get(catalog) ??
    new Piscina({
      filename: cardWorkerFile,
      workerData: catalog,
      minThreads: 1,
      maxThreads: 1,
      concurrentTasksPerWorker: 8,
      recordTiming: false,
    });
  threads.set(catalog, thread);
  return thread;
}

export type ReadCard = ReturnType<typeof readCardsOnThread>[number];

export const readCards = (context: Context, cards: CardToRead[]) =>
  cardThreadOf(context).run(cards) as Promise<ReadCard[]>;
