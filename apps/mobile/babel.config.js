const WEB_INDEXES = /react-native-(?:web[\\/]dist|screens[\\/]lib[\\/]module)[\\/]index\.js$/

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    // The router requires these whole. Like React Native's own index, they then load what is read.
    {
      test: (path = '') => WEB_INDEXES.test(path),
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
    },
  ],
}
