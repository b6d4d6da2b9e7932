const ES_MODULES = ['dinero\\.js', 'uniwind', 'culori', 'd3-', 'internmap', '@shopify', '@gorhom']

/** Every test runs under both presets, unless it is named `*.test.ios.*` or `*.test.android.*`. */
function project(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`)
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/src/shared/testing/empty.js',
      ...preset.moduleNameMapper,
    },
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
    ),
  }
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 }
