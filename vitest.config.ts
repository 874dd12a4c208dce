import { defineConfig } from 'vitest/config';
import { contentPlugin } from './scripts/contentPlugin.ts';

export default defineConfig({
  plugins: [contentPlugin()],
  test: {
    environment: 'node',
    include: ['src/**/*.test.ts', 'tests/**/*.test.ts'],
    testTimeout: 60_000,
  },
});
