import { Readable } from 'node:stream';
import type { Actor } from '../platform/access/actors';
import type { Context } from '../platform/context';
import type { Download } from '../platform/http/routes';
import { RECRUITER_SECTIONS, SEEKER_SECTIONS } from './export-sections';

const indented = (value: unknown, indent: string) =>
  JSON.stringify(value, null, 2).replaceAll('\n', `\n${indent}`);

async function* listAsJson(batches: AsyncIterable<object[]>) {
  let separator = '';
  yield '[';
  for await (const batch of batches) {
    if (batch.length === 0) continue;
    yield separator + batch.map((row) => `\n    ${indented(row, '    ')}`).join(',');
    separator = ',';
  }
  yield separator ? '\n  ]' : ']';
}

async function* accountAsJson(context: Context, { userId, role }: Actor) {
  yield `{\n  "exportedAt": "${context.now()}"`;
  for (const [name, { read, isSingle }] of Object.entries(
    role === 'seeker' ? SEEKER_SECTIONS : RECRUITER_SECTIONS,
  )) {
    yield `,\n  "${name}": `;
    if (isSingle) for await (const [row = null] of read(context, userId)) yield indented(row, '  ');
    else yield* listAsJson(read(context, userId));
  }
  yield '\n}\n';
}

/** Sent as it is read, so that years of chat need no more memory than a batch. */
export function exportAccount(context: Context, actor: Actor): Download {
  // The name tells nothing to whoever looks into the Downloads folder.
  const name = `my-data-${context.now().slice(0, 10)}.json`;
  return { name, content: Readable.from(accountAsJson(context, actor), { objectMode: false }) };
}
