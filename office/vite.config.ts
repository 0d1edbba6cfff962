import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/office/',
  plugins: [react()],
  // The content security policy allows files from this host, not inlined ones.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 600 },
});
