import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['backend/**/*.test.ts', 'packages/*/src/**/*.test.ts'],
    testTimeout: 180_000,
  },
})
