import fs from 'node:fs';
import { dependencies, version } from '../../../package.json';

const xcodeProject = fs.readFileSync('ios/Quadside.xcodeproj/project.pbxproj', 'utf8');
const infoPlist = fs.readFileSync('ios/Quadside/Info.plist', 'utf8');
const androidManifest = fs.readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
const languages = fs
  .readdirSync('src/localization/translations', { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);
const fontFileNames = fs.readdirSync('src/assets/fonts').filter((name) => name.endsWith('.ttf'));

test.each(fontFileNames)('the iOS project bundles and registers %s', (fileName) => {
  expect(xcodeProject).toContain(`${fileName} in Resources`);
  expect(infoPlist).toContain(`<string>${fileName}<`);
});

test('both projects have the version in package.json', () => {
  expect(xcodeProject).toContain(`MARKETING_VERSION = ${version};`);
  expect(fs.readFileSync('android/app/build.gradle', 'utf8')).toContain(`versionName "${version}"`);
});

test('the iOS project bundles the launch storyboard that Info.plist names', () => {
  const storyboardName = /UILaunchStoryboardName<\/key>\s*<string>(\w+)/.exec(infoPlist)?.[1];
  expect(xcodeProject).toContain(`${storyboardName}.storyboard in Resources`);
});

test('Info.plist permits the identifier that the background task library schedules', () => {
  const constants = fs.readFileSync(
    'node_modules/expo-background-task/ios/BackgroundTaskConstants.swift',
    'utf8',
  );
  const identifier = /BackgroundWorkerIdentifier = "(.+)"/.exec(constants)?.[1];
  expect(infoPlist).toContain(`<string>${identifier}</string>`);
});

test('Info.plist names the scene delegate that Expo provides', () => {
  const source = fs.readFileSync(
    'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift',
    'utf8',
  );
  const className = /@objc\((\w+)\)/.exec(source)?.[1];
  expect(infoPlist).toMatch(new RegExp(`UISceneDelegateClassName</key>\\s*<string>${className}<`));
});

test.each(languages)('both projects declare the language %s', (language) => {
  const localeConfig = fs.readFileSync('android/app/src/main/res/xml/locales_config.xml', 'utf8');
  const gradleScript = fs.readFileSync('android/app/build.gradle', 'utf8');
  expect(localeConfig).toContain(`android:name="${language}"`);
  expect(gradleScript).toMatch(RegExp(`localeFilters .*'${language}'`));
  expect(infoPlist).toContain(`<string>${language}</string>`);
});

test.each(languages)('every iOS usage description exists in the language %s', (language) => {
  const { strings } = JSON.parse(fs.readFileSync('ios/Quadside/InfoPlist.xcstrings', 'utf8'));
  const missingKeys = infoPlist
    .match(/NS\w+UsageDescription/g)
    ?.filter((key) => !strings[key]?.localizations[language]);
  expect(missingKeys).toEqual([]);
});

test('the Android manifest keeps or removes each permission that a dependency adds', () => {
  const permissions = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .flatMap(
      (manifestPath) =>
        fs.readFileSync(manifestPath, 'utf8').match(/name="android\.permission\.\w+"/g) ?? [],
    );
  expect(permissions).not.toEqual([]);
  expect(permissions.filter((permission) => !androidManifest.includes(permission))).toEqual([]);
});

test('Android does not mirror the left-to-right languages on a right-to-left device', () => {
  expect(androidManifest).toContain('android:supportsRtl="false"');
});

test('the iOS build moves the bytecode’s debug information to a source map', () => {
  expect(xcodeProject).toContain('export SOURCEMAP_FILE=');
});

test('release builds refuse plain HTTP', () => {
  expect(androidManifest).toContain('android:usesCleartextTraffic="false"');
  expect(infoPlist).not.toMatch(/NSAllows\w+<\/key>\s*<true/);
});

test('stored state is excluded from device backups', () => {
  expect(androidManifest).toContain('android:allowBackup="false"');
  expect(androidManifest).toContain('android:dataExtractionRules=');
  expect(infoPlist).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true/);
});
