import { expoExport } from './lib/expo.js';
import { ensureInstalled } from './lib/install.js';

await ensureInstalled();
await expoExport(['--platform', 'ios', '--platform', 'android', '--output-dir', '.expo/phones']);
