import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';
import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

const BUNDLE_ID = 'org.example.foil';
const source = join(import.meta.dirname, '..');
const scratch = mkdtempSync(join(tmpdir(), 'pumpfoil-prebuild-'));
const app = join(scratch, 'phone');

const runTool = (script, ...args) =>
  promisify(execFile)(process.execPath, [join(scratch, 'node_modules/expo/bin', script), ...args], {
    cwd: app,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: 'http://127.0.0.1:8470',
      PUMPFOIL_BUNDLE_ID: BUNDLE_ID,
      PUMPFOIL_APPLE_TEAM_ID: 'ABCDE12345',
      PUMPFOIL_BUILD_NUMBER: '42',
    },
  });

const read = (path) => readFileSync(join(app, 'ios', path), 'utf8');
const readPlist = (path) => plist.default.parse(read(path));
const configurationsOf = (target) =>
  target.props.buildConfigurationList.props.buildConfigurations.map(({ props }) => props.buildSettings);
const plistOf = (target, setting) => readPlist(configurationsOf(target)[0][setting]);

let phone: object;
let watch: object;

// In a copy, because a prebuild replaces the ios/ folder that a developer may have open.
before(async () => {
  symlinkSync(join(source, '../../node_modules'), join(scratch, 'node_modules'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'modules', 'targets']) {
    cpSync(join(source, name), join(app, name), { recursive: true });
  }
  await runTool('cli', 'prebuild', '--platform', 'ios', '--no-install');
  const { targets } = XcodeProject.open(join(app, 'ios/Pumpfoil.xcodeproj/project.pbxproj')).rootObject.props;
  [phone, watch] = ['Pumpfoil', 'PumpfoilWatch'].map((name) => targets.find(({ props }) => props.name === name));
});

after(() => rmSync(scratch, { recursive: true }));

test('the phone app builds and embeds the watch app', () => {
  const embed = phone.props.buildPhases.find(({ props }) => props.name === 'Embed Watch Content').props;
  assert.equal(embed.dstPath, '$(CONTENTS_FOLDER_PATH)/Watch');
  assert.equal(embed.files[0].props.fileRef, watch.props.productReference);
  assert.ok(phone.props.dependencies.some(({ props }) => props.target === watch));
  assert.equal(watch.props.fileSystemSynchronizedGroups[0].props.path, 'watch');
  assert.match(read('../targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json'), /watchos/);
});

test('ids, team and versions agree, in debug and release', () => {
  const info = plistOf(phone, 'INFOPLIST_FILE');
  assert.equal(info.CFBundleVersion, '42');
  for (const settings of configurationsOf(phone)) assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, BUNDLE_ID);
  for (const settings of configurationsOf(watch)) {
    assert.equal(settings.SDKROOT, 'watchos');
    assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, `${BUNDLE_ID}.watchkitapp`);
    assert.equal(settings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier, BUNDLE_ID);
    assert.equal(settings.DEVELOPMENT_TEAM, 'ABCDE12345');
    assert.equal(settings.MARKETING_VERSION, info.CFBundleShortVersionString);
    assert.equal(String(settings.CURRENT_PROJECT_VERSION), info.CFBundleVersion);
  }
});

test('each app has its entitlements and background modes', () => {
  assert.deepEqual({ ...plistOf(watch, 'CODE_SIGN_ENTITLEMENTS') }, { 'com.apple.developer.healthkit': true });
  assert.deepEqual({ ...plistOf(phone, 'CODE_SIGN_ENTITLEMENTS') }, { 'com.apple.developer.applesignin': ['Default'] });
  const info = plistOf(watch, 'INFOPLIST_FILE');
  assert.equal(info.WKApplication, true);
  assert.deepEqual(info.WKBackgroundModes, ['workout-processing']);
  assert.deepEqual(info.UIBackgroundModes, ['location', 'audio']);
  assert.ok(plistOf(phone, 'INFOPLIST_FILE').UIBackgroundModes.includes('processing'));
});

test('every permission is explained, on the watch in each language', () => {
  const explained = (info) => Object.keys(info).filter((key) => key.endsWith('UsageDescription') && info[key]);
  const keys = ['HealthShare', 'HealthUpdate', 'LocationWhenInUse', 'Motion'].map((use) => `NS${use}UsageDescription`);
  const info = plistOf(watch, 'INFOPLIST_FILE');
  assert.deepEqual(explained(info), keys);
  assert.deepEqual(explained(plistOf(phone, 'INFOPLIST_FILE')), keys.slice(0, 3));
  assert.deepEqual(info.CFBundleLocalizations, ['en', 'de', 'fr']);
  for (const language of ['de', 'fr']) {
    const lines = read(`../targets/watch/${language}.lproj/InfoPlist.strings`).trim().split('\n');
    assert.deepEqual(
      lines.map((line) => /^"(\w+)" = "[^"]+";$/.exec(line)?.[1]),
      keys,
    );
  }
});

test('both privacy manifests give reasons, declare health and location, and track nobody', () => {
  for (const [path, reasons] of [
    ['Pumpfoil/PrivacyInfo.xcprivacy', ['CA92.1', 'C617.1', '35F9.1', 'E174.1']],
    ['../targets/watch/PrivacyInfo.xcprivacy', ['35F9.1', 'E174.1']],
  ]) {
    const manifest = readPlist(path);
    assert.equal(manifest.NSPrivacyTracking, false);
    assert.deepEqual(
      manifest.NSPrivacyAccessedAPITypes.flatMap((api) => api.NSPrivacyAccessedAPITypeReasons),
      reasons,
    );
    for (const kind of ['Health', 'Fitness', 'PreciseLocation']) {
      const data = manifest.NSPrivacyCollectedDataTypes.find((entry) =>
        entry.NSPrivacyCollectedDataType.endsWith(kind),
      );
      assert.deepEqual([data.NSPrivacyCollectedDataTypeLinked, data.NSPrivacyCollectedDataTypeTracking], [true, false]);
    }
  }
});

test('the link is autolinked, with the subscriber that opens it at launch', async () => {
  const { stdout } = await runTool('autolinking', 'resolve', '--platform', 'apple', '--json');
  const link = JSON.parse(stdout).modules.find(({ packageName }) => packageName === 'watch-link');
  assert.deepEqual(link.appDelegateSubscribers, ['WatchLinkSubscriber']);
  for (const name of [link.modules[0].class, ...link.appDelegateSubscribers]) {
    assert.ok(existsSync(join(link.pods[0].podspecDir, `${name}.swift`)), name);
  }
});
