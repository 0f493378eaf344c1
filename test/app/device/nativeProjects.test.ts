import fs from 'node:fs';
import { version } from '../../../package.json';

const xcodeProject = fs.readFileSync('ios/Quadside.xcodeproj/project.pbxproj', 'utf8');
const fontFileNames = fs.readdirSync('src/assets/fonts').filter((name) => name.endsWith('.ttf'));

test.each(fontFileNames)('the iOS project bundles and registers %s', (fileName) => {
  expect(xcodeProject).toContain(`${fileName} in Resources`);
  expect(fs.readFileSync('ios/Quadside/Info.plist', 'utf8')).toContain(`<string>${fileName}<`);
});

test('both projects have the version in package.json', () => {
  expect(xcodeProject).toContain(`MARKETING_VERSION = ${version};`);
  expect(fs.readFileSync('android/app/build.gradle', 'utf8')).toContain(`versionName "${version}"`);
});
