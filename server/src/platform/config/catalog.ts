import { readFileSync } from 'node:fs';
import { catalog, type Catalog } from '@job-scouting/contract/catalog';
import { LIMITS } from '@job-scouting/contract/limits';
import * as z from 'zod';
import { invalid, StartupError } from '../errors';

const names = z.array(z.string().trim().min(1).max(LIMITS.title));
/** Each group holds the names of one skill, its usual name first. */
const groups = z.array(names.min(1)).default([]);

const catalogFile = catalog.extend({
  skills: z
    .object({
      /** Products and programming languages, which stay themselves with a maker or a version added. */
      tools: groups,
      /** Fields of work, languages and certificates, where a number is a level. */
      subjects: groups,
      makers: names.default([]),
      /** In a sentence, each names its skill only when written with these capitals, and never if it has none. */
      everydayWords: names.default([]),
      /** Each group is an English word and its forms in katakana. */
      loanwords: groups,
    })
    .prefault({}),
});

/** What `GET /catalog` sends, and the skill names that only the server needs. */
export type CatalogFile = z.output<typeof catalogFile>;

export function readCatalog(file: string): CatalogFile {
  try {
    return catalogFile.parse(JSON.parse(new TextDecoder().decode(readFileSync(file))));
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
  const isAllowed = (id: string) => entries.some((entry) => entry.id === id) || [stored].flat().includes(id);
  if (![chosen].flat().every(isAllowed)) throw invalid({ [field]: 'Choose from the list' });
}
