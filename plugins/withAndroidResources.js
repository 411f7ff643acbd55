// Adds the files that Expo's Android template has no setting for.
const fs = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

// Only a debug build uses the network, to reach Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

module.exports = function withAndroidResources(expoConfig) {
  function addFiles(config) {
    const { projectRoot, platformProjectRoot } = config.modRequest;
    const contentsByPath = {
      'main/res/drawable-xxxhdpi/ic_notification.png': fs.readFileSync(
        path.join(projectRoot, 'assets/icons/notification.png'),
      ),
      'release/AndroidManifest.xml': RELEASE_MANIFEST,
    };
    for (const [relativePath, contents] of Object.entries(contentsByPath)) {
      const outputPath = path.join(platformProjectRoot, 'app/src', relativePath);
      fs.mkdirSync(path.dirname(outputPath), { recursive: true });
      fs.writeFileSync(outputPath, contents);
    }
    return config;
  }

  return withDangerousMod(expoConfig, ['android', addFiles]);
};
