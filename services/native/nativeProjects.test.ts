import {readFileSync} from 'node:fs';
import path from 'node:path';

import {version} from '../../app.json';

const readProjectFile = relativePath =>
  readFileSync(path.join(__dirname, '../..', relativePath), 'utf8');

const infoPlist = readProjectFile('ios/Trenchlog/Info.plist');
const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

test.each(['de', 'en', 'es', 'fr', 'it', 'nl'])(
  'every iOS permission prompt has a text in %s',
  language => {
    const strings = readProjectFile(
      `ios/Trenchlog/${language}.lproj/InfoPlist.strings`,
    );
    const promptKeyPattern = /NS\w+UsageDescription\b/g;

    expect(strings.match(promptKeyPattern)).toEqual(
      infoPlist.match(promptKeyPattern),
    );
  },
);

test('Info.plist makes no exception to HTTPS', () => {
  expect(infoPlist).toMatch(
    /NSAppTransportSecurity<\/key>\s*<dict>\s*<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>\s*<\/dict>/,
  );
});

test('the Android manifest leaves cleartext traffic to the build type', () => {
  expect(manifest).toContain('usesCleartextTraffic="${usesCleartextTraffic}"');
});

test('both platforms open trenchlog:// links', () => {
  expect(manifest).toContain('android:scheme="trenchlog"');
  expect(infoPlist).toMatch(
    /CFBundleURLSchemes<\/key>\s*<array>\s*<string>trenchlog</,
  );
});

test.each([
  ['android/app/build.gradle', `versionName "${version}"`],
  [
    'ios/Trenchlog.xcodeproj/project.pbxproj',
    `MARKETING_VERSION = ${version};`,
  ],
])('%s has the version that Profile shows', (relativePath, expected) => {
  expect(readProjectFile(relativePath)).toContain(expected);
});

test('the scene delegate that Info.plist names is compiled into the app', () => {
  const [, className] = infoPlist.match(
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)</,
  );

  expect(readProjectFile(`ios/Trenchlog/${className}.swift`)).toContain(
    `class ${className}: UIResponder, UIWindowSceneDelegate`,
  );
  expect(readProjectFile('ios/Trenchlog.xcodeproj/project.pbxproj')).toContain(
    `/* ${className}.swift in Sources */,`,
  );
});
