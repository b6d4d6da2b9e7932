import { build } from 'esbuild'

const NATIVE_MODULES = ['better-sqlite3', '@node-rs/argon2', 'pg-native']

// The CommonJS libraries that are inlined still require Node's own modules.
const REQUIRE = `import { createRequire as createBundleRequire } from 'node:module'
const require = createBundleRequire(import.meta.url)`

/** One ES module with all but the native modules inlined. Those must resolve from `outfile`. */
export async function bundle(entry, outfile) {
  await build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: NATIVE_MODULES,
    banner: { js: REQUIRE },
    // Read only under --enable-source-maps, as it costs much memory. Names are kept in any case.
    sourcemap: true,
    sourcesContent: false,
  })
}
