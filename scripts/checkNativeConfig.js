// Generates the native projects in a temporary directory, which needs no native SDK, and checks
// them.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after, before, test } = require('node:test');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'shimebi-prebuild-'));
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const USAGE_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSRemindersFullAccessUsageDescription',
  'NSRemindersUsageDescription',
];

function readOutput(relativePath) {
  return fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function listPermissions(manifestPath, { isRemoved }) {
  return readOutput(manifestPath)
    .match(/<uses-permission [^>]+>/g)
    .filter((element) => element.includes('tools:node="remove"') === isRemoved)
    .map((element) => element.match(/android\.permission\.(\w+)/)[1])
    .sort();
}

before(() => {
  for (const name of ['package.json', 'app.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});

after(() => fs.rmSync(outputDirectory, { recursive: true }));

test('both platforms have the app identifier', () => {
  assert.match(readOutput('android/app/build.gradle'), /applicationId 'app\.shimebi'/);
  assert.match(
    readOutput('ios/Shimebi.xcodeproj/project.pbxproj'),
    /PRODUCT_BUNDLE_IDENTIFIER = "?app\.shimebi"?;/,
  );
});

test('Android declares only the permissions that the app uses', () => {
  assert.deepEqual(listPermissions(MAIN_MANIFEST, { isRemoved: false }), [
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
});

test('an Android release has no network permission', () => {
  assert.deepEqual(
    listPermissions('android/app/src/release/AndroidManifest.xml', { isRemoved: true }),
    ['INTERNET'],
  );
});

test('Android’s automatic backup is off', () => {
  assert.match(readOutput(MAIN_MANIFEST), /android:allowBackup="false"/);
});

test('Android has the notification icon', () => {
  assert.match(
    readOutput('android/app/src/main/res/drawable-xxxhdpi/ic_notification.png'),
    /^.PNG/,
  );
});

test('Gradle has Notifee’s Maven repository', () => {
  assert.match(
    readOutput('android/gradle.properties'),
    /extraMavenRepos=.*@notifee\/react-native\/android\/libs/,
  );
});

test('iOS has usage texts only for the calendar library and the development client', () => {
  const usageKeys = readOutput('ios/Shimebi/Info.plist').match(/NS\w+UsageDescription/g);

  assert.deepEqual(usageKeys.sort(), [...USAGE_KEYS, 'NSLocalNetworkUsageDescription'].sort());
});

for (const [language, appName] of Object.entries({ en: 'Shimebi', ja: 'シメビ' })) {
  test(`iOS has its permission texts in ${language}`, () => {
    const localizedStrings = readOutput(
      `ios/Shimebi/Supporting/${language}.lproj/InfoPlist.strings`,
    );

    for (const key of USAGE_KEYS)
      assert.match(localizedStrings, new RegExp(`${key}"? = ".*${appName}`));
  });
}
