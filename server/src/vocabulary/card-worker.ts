import type { Seeker } from '@job-scouting/contract/profiles';
import { workerData } from 'piscina';
import type { CatalogFile } from '../platform/config/catalog';
import { tokensOfCard } from './card-tokens';
import { digest } from './tokens';
import { vocabularyOf } from './vocabulary';

const catalog = workerData as CatalogFile;
// Now, or the first save would wait while the names are read.
vocabularyOf(catalog);

export interface CardToRead {
  card: Seeker;
  hiddenNames: string[];
}

/** Tokens are joined by spaces, since one string crosses to the other thread far faster than hundreds. */
export default function readCards(cards: CardToRead[]) {
  return cards.map(({ card, hiddenNames }) => {
    const { tokens, rankTokens, ...rest } = tokensOfCard(catalog, card, hiddenNames);
    return {
      ...rest,
      cardDigest: digest(JSON.stringify(card)),
      tokens: [...new Set(tokens)].join(' '),
      rankTokens: rankTokens.join(' '),
    };
  });
}
