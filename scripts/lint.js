import { ensureInstalled } from './lib/install.js';
import { tool } from './lib/tools.js';

const paths = process.argv.length > 2 ? process.argv.slice(2) : ['.'];

await ensureInstalled();
await tool('eslint', ['--max-warnings', '0', ...paths]);
await tool('prettier', ['--check', ...paths]);
