import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  providerConfig: 'postgresql',
  schema: './src/db/*.ts',
  out: './migrations',
});
