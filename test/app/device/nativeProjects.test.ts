import fs from 'node:fs';
import { version } from '../../../package.json';

const xcodeProject = fs.readFileSync('ios/Quadside.xcodeproj/project.pbxproj', 'utf8');
const infoPlist = fs.readFileSync('ios/Quadside/Info.plist', 'utf8');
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
