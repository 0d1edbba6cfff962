import { fileURLToPath } from 'node:url';

// This file and its bundle both sit two folders below the package's root.
const inPackage = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const PACKAGE_FILES = {
  migrations: inPackage('server/migrations'),
  catalog: inPackage('server/catalog.json'),
  cardWorker: inPackage('server/dist/card-worker.js'),
  app: inPackage('mobile/dist'),
  office: inPackage('office/dist'),
};
