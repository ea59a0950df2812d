import { join } from 'node:path';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  resolve: { alias: { '@': join(import.meta.dirname, '..') } },
  build: { outDir: '../dist/console', emptyOutDir: true },
});
