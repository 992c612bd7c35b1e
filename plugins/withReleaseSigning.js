/** Signs Android release builds with the upload key that four Gradle properties describe. */
const { withAppBuildGradle } = require('expo/config-plugins');

// It follows the template's own block, and so overrides its debug key. Without the properties a
// release build fails, and a debug build still works.
const SIGNING_BLOCK = `
android {
    signingConfigs {
        release {
            if (project.hasProperty('MARMAR_UPLOAD_STORE_FILE')) {
                storeFile file(MARMAR_UPLOAD_STORE_FILE)
                storePassword MARMAR_UPLOAD_STORE_PASSWORD
                keyAlias MARMAR_UPLOAD_KEY_ALIAS
                keyPassword MARMAR_UPLOAD_KEY_PASSWORD
            }
        }
    }
    buildTypes {
        release {
            signingConfig signingConfigs.release
        }
    }
}
`;

module.exports = (config) =>
  withAppBuildGradle(config, (gradleConfig) => {
    const { modResults } = gradleConfig;
    if (!modResults.contents.includes(SIGNING_BLOCK)) modResults.contents += SIGNING_BLOCK;
    return gradleConfig;
  });
