import { ensureInstalled } from './lib/install.js';
import { tool } from './lib/tools.js';

await ensureInstalled();
await tool('prettier', ['--write', '--log-level', 'warn', '.']);
