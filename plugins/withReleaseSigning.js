const { withAppBuildGradle } = require('expo/config-plugins');

const SIGNING = `
android {
    signingConfigs {
        release {
            storeFile = findProperty('SHARE_REGISTER_KEYSTORE')?.with { new File(it) }
            storePassword = findProperty('SHARE_REGISTER_KEY_PASSWORD')
            keyAlias = findProperty('SHARE_REGISTER_KEY_ALIAS')
            keyPassword = findProperty('SHARE_REGISTER_KEY_PASSWORD')
        }
    }
    buildTypes.release.signingConfig = signingConfigs.release
}
`;

/**
 * Signs a release with the key that the builder's own Gradle properties name, and never with the template's
 * debug key: a later change of key would force an uninstall, which loses the register.
 */
module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(SIGNING)) gradle.modResults.contents += SIGNING;
    return gradle;
  });
