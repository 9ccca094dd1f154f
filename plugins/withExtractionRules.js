const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const { join } = require('node:path');

const NAME = 'data_extraction_rules';

/** From Android 12, these rules keep everything out of the cloud and let the database move to a new phone. */
module.exports = function withExtractionRules(config) {
  const withPointer = withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${NAME}`;
    return manifest;
  });
  return withDangerousMod(withPointer, [
    'android',
    async (project) => {
      const folder = join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await cp(require.resolve(`./${NAME}.xml`), join(folder, `${NAME}.xml`));
      return project;
    },
  ]);
};
