// Checks what can be checked without Xcode or the Android SDK, and changes no tracked file.
import assert from 'node:assert/strict'
import { cpSync, mkdirSync, readFileSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { appDirectory, expo } from './expo.mjs'

const scratch = join(appDirectory, '.expo/phone-check')
const read = (path) => readFileSync(join(scratch, path), 'utf8')
const found = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort()

/** Prebuild rewrites package.json, so it works on a copy. */
function generateProjects() {
  mkdirSync(scratch, { recursive: true })
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets', 'plugins']) {
    cpSync(join(appDirectory, name), join(scratch, name), { recursive: true })
  }
  expo('prebuild', scratch, '--no-install')
}

function checkAndroid() {
  const manifest = read('android/app/src/main/AndroidManifest.xml')
  assert.deepEqual(
    found(manifest, /<uses-permission android:name="android.permission.(\w+)"(?![^>]*"remove")/g),
    ['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'],
  )
  assert.match(manifest, /WRITE_EXTERNAL_STORAGE"[^>]* android:maxSdkVersion="28"/)
  assert.match(manifest, /android:scheme="dueday"/)
  assert.match(manifest, /android:host="dueday.example" android:pathPrefix="\/app\/"/)
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=\d+$/m)
}

function checkIos() {
  const info = read('ios/Dueday/Info.plist')
  assert.deepEqual(found(info, /NS(\w+)UsageDescription/g), [
    'Camera',
    'LocalNetwork',
    'PhotoLibrary',
  ])
  assert.equal(found(info, /(Outfit_\w+)\.ttf/g).length, 4)
  assert.match(info, /<string>dueday<\/string>/)
  assert.match(read('ios/Dueday/Dueday.entitlements'), /applinks:dueday.example/)
}

process.env.EXPO_PUBLIC_API_URL = 'https://dueday.example'
// Expo ships Hermes's compiler for Linux on x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []

rmSync(scratch, { recursive: true, force: true })
expo('install', '--check')
generateProjects()
checkAndroid()
checkIos()
expo('export', '-p', 'ios', '-p', 'android', '--output-dir', join(scratch, 'bundles'), ...bytecode)
rmSync(scratch, { recursive: true })
