const { AndroidConfig, withAndroidStyles, withGradleProperties } = require('expo/config-plugins')

const { BuildProperties, Styles } = AndroidConfig
const STORE_SIZE_MB = 200

/** AsyncStorage holds 6 MB by default, less than a full account with its history. */
const withRoomyStore = (config) =>
  withGradleProperties(config, (mod) => {
    const name = 'AsyncStorage_db_size_in_MB'
    BuildProperties.updateAndroidBuildProperty(mod.modResults, name, String(STORE_SIZE_MB))
    return mod
  })

/** The date picker and the text cursor would be teal. */
const withAccent = (config) =>
  withAndroidStyles(config, (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    })
    return mod
  })

module.exports = (config) => withAccent(withRoomyStore(config))
