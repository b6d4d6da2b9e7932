packages:
  - apps/*
  - packages/*
  - backend
  - bench
  - e2e
  - faults

# Metro and React Native's build tools expect a flat node_modules.
nodeLinker: hoisted

onlyBuiltDependencies:
  - better-sqlite3
  - esbuild

# Its install script copies 700 MB of libraries that only a native build uses.
ignoredBuiltDependencies:
  - '@shopify/react-native-skia'
