const {withAppBuildGradle} = require('expo/config-plugins');

const TEMPLATE_SIGNING_PATTERN =
  /(release \{\n)(?: *\/\/.*\n)*( *)signingConfig signingConfigs\.debug/;
const RELEASE_SIGNING = "signingConfig = signingConfigs.findByName('release')";
const SIGNING_CONFIGS = `def getSetting = { name -> project.findProperty(name) ?: System.getenv(name) }
    signingConfigs {
        if (getSetting('MATINE_UPLOAD_STORE_FILE')) {
            release {
                storeFile file(getSetting('MATINE_UPLOAD_STORE_FILE'))
                storePassword getSetting('MATINE_UPLOAD_STORE_PASSWORD')
                keyAlias getSetting('MATINE_UPLOAD_KEY_ALIAS')
                keyPassword getSetting('MATINE_UPLOAD_KEY_PASSWORD')
            }
        }`;

/** The template signs releases with the public debug key. Without an upload key, a release stays unsigned instead. */
module.exports = function withReleaseSigning(config) {
  return withAppBuildGradle(config, mod => {
    const {contents} = mod.modResults;
    if (contents.includes(RELEASE_SIGNING)) {
      return mod;
    }
    if (!TEMPLATE_SIGNING_PATTERN.test(contents)) {
      throw new Error(
        `android/app/build.gradle does not match ${TEMPLATE_SIGNING_PATTERN}`,
      );
    }
    mod.modResults.contents = contents
      .replace(TEMPLATE_SIGNING_PATTERN, `$1$2${RELEASE_SIGNING}`)
      .replace('signingConfigs {', SIGNING_CONFIGS);
    return mod;
  });
};
