import { posix, relative, sep } from 'node:path';
import { ROOT } from '../lib/run.js';

/** The server's folders, lowest floor first. `assembly` stands for the files directly in server/src. */
const FLOORS = [
  ['db', 'platform'],
  ['disclosure', 'inbox', 'vocabulary'],
  ['profiles', 'companies', 'events', 'scouts', 'positions', 'qr'],
  ['search', 'favorites', 'chat', 'colleagues', 'hiring'],
  ['accounts', 'home', 'blocks', 'deletion', 'reports', 'moderation', 'push'],
  ['demo', 'assembly'],
];

const TEST = /\.(test|spec)\.[jt]sx?$|^server\/src\/testing(\/|$)|^e2e\//;
const IDENTITY_TABLE = /^server\/src\/db\/identity(\.[jt]s)?$/;
const IDENTITY_READERS = /^server\/src\/(db|profiles|deletion|disclosure|demo)\/|^bench\/.*seed/;

/** @typedef {{ from: string, to: string, reExport: boolean }} Link Both paths are from the root. */

/** @param {string} path */
function floorOf(path) {
  const [, name, deeper] = /^server\/src\/([^/]+)(\/)?/.exec(path) ?? [];
  if (!name) return undefined;
  const folder = deeper || FLOORS.flat().includes(name) ? name : 'assembly';
  return { folder, level: FLOORS.findIndex((floor) => floor.includes(folder)) };
}

/** @param {Link} link */
function crossesFloors({ from, to }) {
  const [source, target] = [floorOf(from), floorOf(to)];
  if (!source || !target || TEST.test(from)) return undefined;
  if (TEST.test(to)) return 'Only tests import test code.';
  const unknown = [source, target].find(({ level }) => level < 0);
  if (unknown) return `Give server/src/${unknown.folder} a floor in scripts/lint/boundaries.js.`;
  // Features on one floor stay apart. The ground and the top are each one piece.
  const sharesFloor = source.level === target.level && [0, FLOORS.length - 1].includes(source.level);
  if (source.folder === target.folder || target.level < source.level || sharesFloor) return undefined;
  return `${source.folder} (floor ${source.level}) imports only the floors below it, and ${target.folder} is on floor ${target.level}.`;
}

/** @param {Link} link */
function leavesWorkspace({ from, to }) {
  const [source = '', target] = [from, to].map((path) => path.split('/')[0]);
  if (!['contract', 'server', 'mobile', 'office'].includes(source)) return undefined;
  if (target === source || target === 'contract' || to === 'package.json') return undefined;
  return `${source} imports no other workspace but contract.`;
}

/** @param {Link} link */
function reachesIdentity({ from, to, reExport }) {
  if (!IDENTITY_TABLE.test(to)) return undefined;
  if (reExport) return 'Re-exporting the identity table would hide who reads it.';
  if (IDENTITY_READERS.test(from) || TEST.test(from)) return undefined;
  return 'Only profiles, deletion and disclosure read the identity table. Ask disclosure for the seeker.';
}

/** The path from the root that a specifier names, unless it is a library. @param {string} from @param {string} specifier */
function resolve(from, specifier) {
  if (specifier.startsWith('.')) return posix.join(posix.dirname(from), specifier);
  const [, ownPath] = /^@job-scouting\/(.+)/.exec(specifier) ?? [];
  return ownPath && posix.normalize(ownPath);
}

/** @type {import('eslint').Rule.RuleModule} */
export const boundaries = {
  meta: { type: 'problem', schema: [] },
  create(context) {
    const from = relative(ROOT, context.filename).replaceAll(sep, '/');

    /** @param {import('estree').Node} node @param {boolean} [reExport] */
    function check(node, reExport = false) {
      if (node.type !== 'Literal') {
        if (floorOf(from))
          context.report({ node, message: 'Name the module in a plain string, so it can be checked.' });
        return;
      }
      const to = resolve(from, String(node.value));
      if (!to) return;
      const link = { from, to, reExport };
      const message = reachesIdentity(link) ?? leavesWorkspace(link) ?? crossesFloors(link);
      if (message) context.report({ node, message });
    }

    return {
      ':matches(ImportDeclaration, ImportExpression, TSImportType) > .source': check,
      'CallExpression[callee.name="require"] > .arguments': check,
      /** @param {import('estree').Node} node */
      ':matches(ExportAllDeclaration, ExportNamedDeclaration) > .source': (node) => check(node, true),
    };
  },
};
