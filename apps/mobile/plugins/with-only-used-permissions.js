const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins')

/** What libraries, and the Android libraries behind them, declare for parts that go unused. */
const UNUSED = [
  // Expo's template, react-native-blob-util and NetInfo
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WAKE_LOCK',
  // expo-secure-store
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications: remote push, the install referrer, and counts on the app's icon
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
]

/** The camera needs shared storage up to Android 9 (API 28), and nothing needs it after. */
const withNarrowStorage = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const { $: permission } of mod.modResults.manifest['uses-permission']) {
      if (permission['android:name'] !== 'android.permission.WRITE_EXTERNAL_STORAGE') continue
      permission['android:maxSdkVersion'] = '28'
      permission['tools:replace'] = 'android:maxSdkVersion'
    }
    return mod
  })

/** Local notifications need no push entitlement, and a free Apple account cannot sign one. */
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment']
    return mod
  })

// It stands first in app.json, since the plugin listed first changes the native files last.
module.exports = (config) =>
  withoutRemotePush(
    withNarrowStorage(AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED)),
  )
