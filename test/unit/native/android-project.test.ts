import { existsSync } from 'node:fs';
import { dependencies, version } from '../../../package.json';
import { FONT_FAMILIES } from '../../../src/themes';
import {
  findCaptures,
  readProjectFile,
  readProjectXml,
  resolveProjectPath,
} from '../../support/project-files';

const SOURCE_DIRECTORY = 'android/app/src';
const REQUESTED_PERMISSION =
  /<uses-permission(?![^>]*tools:node="remove")[^>]*android:name="(.+?)"/g;
const REMOVED_PERMISSION =
  /<uses-permission android:name="([^"]+)" tools:node="remove"/g;

const buildScript = readProjectFile('android/app/build.gradle');
const releaseManifests = ['main', 'release']
  .map(sourceSet =>
    readProjectXml(`${SOURCE_DIRECTORY}/${sourceSet}/AndroidManifest.xml`),
  )
  .join('');

describe('privacy', () => {
  const removedPermissions = findCaptures(releaseManifests, REMOVED_PERMISSION);

  test('a release requests no permission', () => {
    expect(findCaptures(releaseManifests, REQUESTED_PERMISSION)).toEqual([]);
  });

  test.each(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
    'a release removes a merged %s permission',
    name => {
      expect(removedPermissions).toContain(`android.permission.${name}`);
    },
  );

  test('a release removes every permission that an npm dependency requests', () => {
    const libraryPermissions = Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(path => existsSync(resolveProjectPath(path)))
      .flatMap(path =>
        findCaptures(readProjectXml(path), REQUESTED_PERMISSION),
      );
    expect(libraryPermissions).not.toEqual([]);
    expect(removedPermissions).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });

  test('backup is disabled', () => {
    expect(releaseManifests).toContain('android:allowBackup="false"');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes the directory that holds MMKV',
    section => {
      const [rulesName] = findCaptures(
        releaseManifests,
        /android:dataExtractionRules="@(.+?)"/g,
      );
      const [rules] = findCaptures(
        readProjectXml(`${SOURCE_DIRECTORY}/main/res/${rulesName}.xml`),
        new RegExp(`<${section}>(.*)</${section}>`, 'g'),
      );
      expect(rules).toContain('<exclude domain="file" path="." />');
    },
  );

  test.each([
    ['EnableSafeBrowsing', false],
    ['MetricsOptOut', true],
  ])('the WebView has %s=%s', (name, expectedValue) => {
    expect(releaseManifests).toContain(
      `"android.webkit.WebView.${name}" android:value="${expectedValue}"`,
    );
  });

  test('R8 removes the debug log calls that would contain reports', () => {
    expect(buildScript).toMatch(
      /minifyEnabled true\s+proguardFiles .*-optimize/,
    );
    expect(readProjectFile('android/app/proguard-rules.pro')).toMatch(
      /^-assumenosideeffects class android\.util\.Log \{[^}]* d\(/m,
    );
  });
});

test('a debug build can reach Metro', () => {
  const manifest = readProjectXml(
    `${SOURCE_DIRECTORY}/debug/AndroidManifest.xml`,
  );
  expect(findCaptures(manifest, REQUESTED_PERMISSION)).toEqual([
    'android.permission.INTERNET',
  ]);
});

test('each build type uses its own signing key', () => {
  expect(
    findCaptures(buildScript, /signingConfig signingConfigs\.(\w+)/g),
  ).toEqual(['debug', 'release']);
});

test('versionName equals the package version', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

test.each(Object.values(FONT_FAMILIES))('%s is an asset', fontFamily => {
  const [assetDirectory] = findCaptures(buildScript, /assets\.srcDir "(.+)"/g);
  const fontPath = `android/app/${assetDirectory}/fonts/${fontFamily}.ttf`;
  expect(existsSync(resolveProjectPath(fontPath))).toBe(true);
});

test('the adaptive icon draws the path of the logo', () => {
  const [logoPath] = findCaptures(
    readProjectXml('assets/icon/logo.svg'),
    / d="(.+?)"/g,
  );
  expect(
    readProjectXml(
      `${SOURCE_DIRECTORY}/main/res/drawable/ic_launcher_foreground.xml`,
    ),
  ).toContain(`android:pathData="${logoPath}"`);
});

test('the activity is locked to portrait', () => {
  expect(releaseManifests).toContain('android:screenOrientation="portrait"');
});
