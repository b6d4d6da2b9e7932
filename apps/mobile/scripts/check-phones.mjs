// Checks what can be checked without Xcode or the Android SDK, and changes no tracked file.
import assert from 'node:assert/strict'
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { appDirectory, expo } from './expo.mjs'

const scratch = join(appDirectory, '.expo/phone-check')
const read = (path) => readFileSync(join(scratch, path), 'utf8')
const found = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort()

/** Prebuild rewrites package.json, so it works on a copy. */
function generateProjects(serverAddress) {
  process.env.EXPO_PUBLIC_API_URL = serverAddress
  rmSync(scratch, { recursive: true, force: true })
  mkdirSync(scratch, { recursive: true })
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets', 'plugins']) {
    cpSync(join(appDirectory, name), join(scratch, name), { recursive: true })
  }
  expo('prebuild', scratch, '--no-install')
  return {
    manifest: read('android/app/src/main/AndroidManifest.xml'),
    info: read('ios/Dueday/Info.plist'),
  }
}

/** The app's own and its libraries', less those that it removes, as Gradle will merge them. */
function androidPermissions(manifest) {
  const libraries = Object.keys(JSON.parse(read('package.json')).dependencies)
    .map((name) =>
      join(appDirectory, '../../node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'))
  const declared = found(manifest + libraries.join(), /<uses-permission[^>]*?name="([^"]+)"/g)
  const removed = found(manifest, /<uses-permission android:name="([^"]+)"[^>]*"remove"/g)
  return [...new Set(declared)]
    .filter((name) => !removed.includes(name))
    .map((name) => name.replace('android.permission.', ''))
}

function checkAndroid({ manifest }) {
  assert.deepEqual(androidPermissions(manifest), [
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ])
  assert.match(manifest, /WRITE_EXTERNAL_STORAGE"[^>]* android:maxSdkVersion="28"/)
  assert.match(manifest, /android:scheme="dueday"/)
  assert.match(manifest, /android:host="dueday.example" android:pathPrefix="\/app\/"/)
  assert.match(manifest, /usesCleartextTraffic="false"/)
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=\d+$/m)
  assert.match(read('android/app/src/main/res/values/styles.xml'), /colorAccent/)
  assert.match(read('android/app/src/main/res/values/strings.xml'), /supportsRTL"[^>]*>false</)
}

function checkIos({ info }) {
  assert.deepEqual(found(info, /NS(\w+)UsageDescription/g), [
    'Camera',
    'LocalNetwork',
    'PhotoLibrary',
  ])
  assert.equal(found(info, /(Outfit_\w+)\.ttf/g).length, 4)
  assert.match(info, /<string>dueday<\/string>/)
  assert.doesNotMatch(info, /InsecureHTTP/)
  const entitlements = read('ios/Dueday/Dueday.entitlements')
  assert.deepEqual(found(entitlements, /<string>(.+)</g), ['applinks:dueday.example'])
}

function checkPlainHttp({ manifest, info }) {
  assert.match(manifest, /usesCleartextTraffic="true"/)
  assert.match(info, /dueday.example<\/key>\s*<dict>\s*<key>NSExceptionAllowsInsecureHTTPLoads/)
}

// Expo ships Hermes's compiler for Linux on x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []

expo('install', '--check')
checkPlainHttp(generateProjects('http://dueday.example:3000'))
const projects = generateProjects('https://dueday.example')
checkAndroid(projects)
checkIos(projects)
expo('export', '-p', 'ios', '-p', 'android', '--output-dir', join(scratch, 'bundles'), ...bytecode)
rmSync(scratch, { recursive: true })
