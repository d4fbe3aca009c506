import { existsSync } from 'node:fs';
import { join } from 'node:path';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import { name as appName } from '../../../app.json';
import { fonts } from '../../../src/config/theme';
import { readText } from '../support/files';

const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const TEXT_FONT_FILES = Object.values(fonts).map(family => `${family}.ttf`);

const infoPlist = plist.parse(readText('ios/Mohona/Info.plist'));
const appDelegate = readText('ios/Mohona/AppDelegate.swift');
const project = xcode
  .project('ios/Mohona.xcodeproj/project.pbxproj')
  .parseSync();

function getLocalizedString(language: string, key: string) {
  const strings = readText(`ios/Mohona/${language}.lproj/InfoPlist.strings`);
  return new RegExp(`^"${key}" = "(.+)";$`, 'm').exec(strings)?.[1];
}

it.each(['CFBundleDisplayName', ...USAGE_KEYS])(
  'has %s in English and Bangla',
  key => {
    expect(infoPlist[key]).toContain('Mohona');
    expect(getLocalizedString('en', key)).toBe(infoPlist[key]);
    expect(getLocalizedString('bn', key)).toContain('মোহনা');
  },
);

it('registers the text and icon fonts', () => {
  expect(infoPlist.UIAppFonts).toEqual([
    ...TEXT_FONT_FILES,
    'Ionicons.ttf',
    'MaterialDesignIcons.ttf',
  ]);
});

it.each(TEXT_FONT_FILES)('references an existing file for %s', fileName => {
  const { path: groupPath } = project.pbxGroupByName('Fonts');

  expect(existsSync(join('ios', groupPath, fileName))).toBe(true);
});

it.each([...TEXT_FONT_FILES, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])(
  'copies %s into the app',
  fileName => {
    const { files } = project.pbxResourcesBuildPhaseObj(
      project.getFirstTarget().uuid,
    );

    expect(files).toContainEqual(
      expect.objectContaining({ comment: `${fileName} in Resources` }),
    );
  },
);

it.each(['Debug', 'Release'])(
  'has the bundle id app.mohona in %s',
  configuration => {
    expect(
      project.getBuildProperty('PRODUCT_BUNDLE_IDENTIFIER', configuration),
    ).toBe('app.mohona');
  },
);

it('opens mohona:// links', () => {
  expect(infoPlist.CFBundleURLTypes).toMatchObject([
    { CFBundleURLSchemes: ['mohona'] },
  ]);
});

it('declares a scene delegate, as iOS 27 requires', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

  expect(
    UISceneConfigurations.UIWindowSceneSessionRoleApplication,
  ).toMatchObject([
    { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
  ]);
  expect(appDelegate).toContain('class SceneDelegate: ExpoAppSceneDelegate');
});

it('allows cleartext HTTP only on the local network', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

it('starts the component that the entry points register', () => {
  expect(appDelegate).toContain(`reactNativeFactoryModuleName = "${appName}"`);
});

it('loads dev/index.js in a debug build', () => {
  expect(appDelegate).toMatch(/#if DEBUG\n.*forBundleRoot: "dev\/index"/);
});

it('has an opaque 1024-pixel icon, as the App Store requires', async () => {
  const icon = sharp(
    'ios/Mohona/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );

  expect(await icon.metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
