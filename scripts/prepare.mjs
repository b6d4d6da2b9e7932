// Builds the package's contents. npm runs this to pack, and to install from a git URL.
import { buildServer, buildWebApp, install } from './set-up.mjs'

// pnpm runs it too, at the end of every install, and `install` runs pnpm.
if (!process.env.npm_config_user_agent?.startsWith('pnpm/')) {
  install()
  buildServer()
  buildWebApp()
}
