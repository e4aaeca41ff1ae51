// The native projects repeat some values from the JavaScript. These tests keep the copies equal.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors.js';
import { FONTS } from '../../src/theme/typography.js';

const ANDROID_DIRECTORY = 'android/app/src/main';
const IOS_DIRECTORY = 'ios/Truepenny';

const readProjectFile = (path) => readFileSync(new URL(`../../${path}`, import.meta.url), 'utf8');

function assertFileIncludes(path, expectedText) {
  assert.ok(readProjectFile(path).includes(expectedText), `${path} lacks ${expectedText}`);
}

test('both projects start the component that app.json names', () => {
  const { name } = JSON.parse(readProjectFile('app.json'));
  assertFileIncludes(`${ANDROID_DIRECTORY}/java/com/truepenny/app/MainActivity.kt`, `= "${name}"`);
  assertFileIncludes(`${IOS_DIRECTORY}/SceneDelegate.swift`, `withModuleName: "${name}"`);
});

test("the iOS project copies and declares each of the theme's fonts", () => {
  for (const fontName of Object.values(FONTS)) {
    assertFileIncludes('ios/Truepenny.xcodeproj/project.pbxproj', `${fontName}.ttf in Resources`);
    assertFileIncludes(`${IOS_DIRECTORY}/Info.plist`, `<string>${fontName}.ttf</string>`);
  }
});

test("every icon draws the logo's path", () => {
  const [, logoPath] = readProjectFile('src/components/Logo.js').match(/CENT_SIGN_PATH = '(.+)'/);
  const iconPaths = [
    'assets/icon/icon.svg',
    `${IOS_DIRECTORY}/Images.xcassets/LaunchLogo.imageset/logo.svg`,
    `${ANDROID_DIRECTORY}/res/drawable/ic_launcher_foreground.xml`,
    `${ANDROID_DIRECTORY}/res/drawable/ic_notification.xml`,
    `${ANDROID_DIRECTORY}/res/drawable/launch_logo.xml`,
    `${ANDROID_DIRECTORY}/res/mipmap-anydpi/ic_launcher.xml`,
  ];
  for (const iconPath of iconPaths) assertFileIncludes(iconPath, logoPath);
});

test("Android's launch screen has the theme's background", () => {
  assertFileIncludes(
    `${ANDROID_DIRECTORY}/res/values/colors.xml`,
    `"canvas">${LIGHT_COLORS.canvas}`,
  );
  assertFileIncludes(
    `${ANDROID_DIRECTORY}/res/values-night/colors.xml`,
    `"canvas">${DARK_COLORS.canvas}`,
  );
});
