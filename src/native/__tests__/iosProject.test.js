import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import xcode from 'xcode';
import { DATA_DIRECTORY, DATABASE_DIRECTORY } from '../directories';

jest.mock('react-native-file-access', () => require('./mocks/fileAccess'));

const LANGUAGES = ['en', 'ru', 'uk', 'th', 'zh-Hans', 'fr', 'es'];
const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const resolvePath = name => path.resolve(__dirname, '../../../ios', name);
const readText = name => readFileSync(resolvePath(name), 'utf8');
const readPlist = name => plist.parse(readText(`Hushleaf/${name}`));
const unquote = value => value.replace(/^"|"$/g, '');

const infoPlist = readPlist('Info.plist');
const project = xcode
  .project(resolvePath('Hushleaf.xcodeproj/project.pbxproj'))
  .parseSync();
const { objects } = project.hash.project;

/** Returns the project-relative paths of the plain files in a build phase. */
function listPhasePaths(phase) {
  return phase.files
    .map(({ value }) => objects.PBXBuildFile[value].fileRef)
    .filter(id => id in objects.PBXFileReference)
    .map(id => unquote(objects.PBXFileReference[id].path));
}

function readUsageStrings(language) {
  const text = readText(
    `Hushleaf/Supporting/${language}.lproj/InfoPlist.strings`,
  );
  return Object.fromEntries(
    [...text.matchAll(/^"(\w+)" = "([^"]+)";$/gm)].map(match => match.slice(1)),
  );
}

function runBundlePhase(serverUrl) {
  const { shellScript } = Object.values(objects.PBXShellScriptBuildPhase).find(
    phase => phase.name?.includes('Bundle React Native'),
  );
  return spawnSync('bash', ['--norc', '-c', JSON.parse(shellScript)], {
    encoding: 'utf8',
    env: {
      CONFIGURATION: 'Release',
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      NODE_BINARY: process.execPath,
      PROJECT_DIR: resolvePath('.'),
    },
  });
}

test('compiles every Swift file', () => {
  const swiftPaths = readdirSync(resolvePath('Hushleaf'))
    .filter(name => name.endsWith('.swift'))
    .map(name => `Hushleaf/${name}`);

  expect(listPhasePaths(project.pbxSourcesBuildPhaseObj()).sort()).toEqual(
    swiftPaths.sort(),
  );
});

test('embeds every font that it declares', () => {
  const fontNames = listPhasePaths(project.pbxResourcesBuildPhaseObj())
    .filter(name => name.endsWith('.ttf') && existsSync(resolvePath(name)))
    .map(name => path.basename(name));

  expect(infoPlist.UIAppFonts).toHaveLength(6);
  expect(fontNames.sort()).toEqual([...infoPlist.UIAppFonts].sort());
});

test('copies the Open Font License of both font families', () => {
  const { value: phaseId } = project
    .getFirstTarget()
    .firstTarget.buildPhases.find(
      ({ comment }) => comment === 'Copy font licenses',
    );
  const licenses = objects.PBXShellScriptBuildPhase[phaseId].inputPaths.map(
    inputPath => readText(unquote(inputPath).replace('$(SRCROOT)/', '')),
  );

  expect(licenses).toEqual([
    expect.stringMatching(/Inter Project.*SIL OPEN FONT LICENSE/s),
    expect.stringMatching(/Noto Project.*SIL OPEN FONT LICENSE/s),
  ]);
});

test('embeds the usage strings of every language', () => {
  const { children } =
    objects.PBXVariantGroup[
      project.findPBXVariantGroupKey({ name: 'InfoPlist.strings' })
    ];

  expect(children.map(({ comment }) => comment)).toEqual(LANGUAGES);
  expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
});

test.each(LANGUAGES)('has every usage string in %s', language => {
  expect(Object.keys(readUsageStrings(language)).sort()).toEqual(USAGE_KEYS);
});

test('declares the English usage strings in Info.plist', () => {
  expect(infoPlist).toMatchObject(readUsageStrings('en'));
});

test('compiles the handlers of the permissions that the app requests', () => {
  expect(readText('Podfile')).toMatch(
    /^setup_permissions\(\[\s*'Camera',\s*'Microphone',\s*\]\)/m,
  );
});

test('runs in the background for audio only', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
});

test('requests no entitlement', () => {
  expect(readPlist('Hushleaf.entitlements')).toEqual({});
});

test('requires TLS outside the local network', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('targets the iPhone only', () => {
  const families = Object.values(objects.XCBuildConfiguration)
    .map(({ buildSettings }) => buildSettings?.TARGETED_DEVICE_FAMILY)
    .filter(Boolean);

  expect(families).toEqual([1, 1]);
});

test('declares no tracking', () => {
  expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
});

test.each([DATA_DIRECTORY, DATABASE_DIRECTORY])(
  'excludes the parent of %s from backup',
  directory => {
    const [, excludedName] = readText('Hushleaf/Storage.swift').match(
      /applicationSupportDirectory\.appending\(\s*path: "(\w+)"/,
    );

    expect(path.posix.dirname(directory)).toBe(
      `/container/Library/Application Support/${excludedName}`,
    );
  },
);

test.each(['', 'http://journal.example'])(
  'fails a Release build whose server address is %j',
  serverUrl => {
    const { status, stderr } = runBundlePhase(serverUrl);

    expect(status).toBe(1);
    expect(stderr).toMatch(/^error: EXPO_PUBLIC_SERVER_URL=/);
  },
);
