import { readFileSync } from 'node:fs';
import { catalog, type Catalog } from '@job-scouting/contract/catalog';
import * as z from 'zod';
import { invalid, StartupError } from '../errors';

export function readCatalog(file: string): Catalog {
  try {
    return catalog.parse(JSON.parse(new TextDecoder().decode(readFileSync(file))));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new StartupError(`CATALOG_FILE cannot be used: ${cause.replace(/\s+/g, ' ')}`);
  }
}

/** Refuses an id that the catalogue lacks, unless it was stored before the catalogue was replaced. */
export function requireListed(
  entries: Catalog['areas'],
  field: string,
  chosen: string | readonly string[],
  stored: string | readonly string[] = [],
): void {
  const allowed = new Set([...entries.map(({ id }) => id), stored].flat());
  if (![chosen].flat().every((id) => allowed.has(id))) throw invalid({ [field]: 'Choose from the list' });
}
