const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins')

const STORE_SIZE_MB = 200

/** AsyncStorage holds 6 MB by default, less than a full account with its history. */
const withRoomyStore = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORE_SIZE_MB),
    )
    return mod
  })

/** The camera needs shared storage up to Android 9 (API 28), and nothing needs it after. */
const withNarrowStoragePermission = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const { $: permission } of mod.modResults.manifest['uses-permission']) {
      if (permission['android:name'] !== 'android.permission.WRITE_EXTERNAL_STORAGE') continue
      permission['android:maxSdkVersion'] = '28'
      permission['tools:replace'] = 'android:maxSdkVersion'
    }
    return mod
  })

module.exports = (config) => withNarrowStoragePermission(withRoomyStore(config))
