import { readFileSync } from 'node:fs';
import { version } from '../../../package.json';
import { FONT_FAMILIES } from '../../../src/themes';
import {
  findCaptures,
  readProjectFile,
  readProjectXml,
  resolveProjectPath,
} from '../../support/project-files';

const FONT_FILE_NAMES = Object.values(FONT_FAMILIES).map(name => `${name}.ttf`);
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = readProjectXml('ios/Rolltick/Info.plist');
const privacyManifest = readProjectXml('ios/Rolltick/PrivacyInfo.xcprivacy');
const xcodeProject = readProjectFile('ios/Rolltick.xcodeproj/project.pbxproj');

describe('privacy', () => {
  test('the manifest declares no tracking', () => {
    expect(privacyManifest).toContain('<key>NSPrivacyTracking</key><false/>');
  });

  test('the manifest declares no collected data', () => {
    expect(privacyManifest).toContain(
      '<key>NSPrivacyCollectedDataTypes</key><array/>',
    );
  });

  test('the manifest declares each required-reason API of the libraries', () => {
    expect(
      findCaptures(
        privacyManifest,
        /NSPrivacyAccessedAPICategory(\w+)/g,
      ).sort(),
    ).toEqual(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults']);
  });

  test('the only usage description is the one that App Store upload requires', () => {
    expect(findCaptures(infoPlist, /<key>NS(\w+)UsageDescription/g)).toEqual([
      'PhotoLibrary',
    ]);
  });

  test.each(['UIFileSharingEnabled', 'UISupportsDocumentBrowser'])(
    '%s does not expose the Documents directory',
    key => {
      expect(infoPlist).not.toContain(key);
    },
  );

  test('the app has no entitlement, such as iCloud', () => {
    expect(xcodeProject).not.toContain('CODE_SIGN_ENTITLEMENTS');
  });
});

test('the scene manifest names a compiled scene delegate', () => {
  const [className] = findCaptures(
    infoPlist,
    /UISceneDelegateClassName<\/key><string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g,
  );
  expect(xcodeProject).toContain(`/* ${className}.swift in Sources */,`);
});

test.each([
  ...FONT_FILE_NAMES,
  'BootSplash.storyboard',
  'PrivacyInfo.xcprivacy',
])('%s is a bundle resource', fileName => {
  expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
});

test('UIAppFonts lists every font of the theme', () => {
  const [fontList] = findCaptures(
    infoPlist,
    /UIAppFonts<\/key><array>(.*?)<\/array>/g,
  );
  expect(new Set(findCaptures(fontList, /<string>(.+?)</g))).toEqual(
    new Set(FONT_FILE_NAMES),
  );
});

test('MARKETING_VERSION equals the package version in both configurations', () => {
  expect(findCaptures(xcodeProject, /MARKETING_VERSION = (.+);/g)).toEqual([
    version,
    version,
  ]);
});

test('the App Store icon has no alpha channel', () => {
  const iconBytes = readFileSync(
    resolveProjectPath(
      'ios/Rolltick/Images.xcassets/AppIcon.appiconset/icon-1024.png',
    ),
  );
  expect(iconBytes[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
