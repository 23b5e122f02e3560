const {
  withGradleProperties,
  withProjectBuildGradle,
} = require('expo/config-plugins');

const NOTIFEE_REPOSITORY =
  'allprojects { repositories { maven { url = uri("$rootDir/../node_modules/@notifee/react-native/android/libs") } } }';
const DATABASE_SIZE_KEY = 'AsyncStorage_db_size_in_MB';

module.exports = function withAndroidBuildSettings(config) {
  config = withGradleProperties(config, mod => {
    mod.modResults = mod.modResults.filter(
      item => item.key !== DATABASE_SIZE_KEY,
    );
    mod.modResults.push({
      type: 'property',
      key: DATABASE_SIZE_KEY,
      value: '64',
    });
    return mod;
  });
  return withProjectBuildGradle(config, mod => {
    if (!mod.modResults.contents.includes(NOTIFEE_REPOSITORY))
      mod.modResults.contents += `\n${NOTIFEE_REPOSITORY}\n`;
    return mod;
  });
};
