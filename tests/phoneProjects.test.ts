import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import capacitorConfig from '../capacitor.config';
import { devDependencies, version } from '../package.json';
import { systemScreenStandIns } from './e2e/support/standIns/systemScreens';

const read = (path) => readFileSync(path, 'utf8');
const plugins = Object.keys(devDependencies).filter(
  (name) => JSON.parse(read(`node_modules/${name}/package.json`)).capacitor,
);

it('keeps plugin calls out of the logs and the app on its own origin', () => {
  expect(capacitorConfig.loggingBehavior).toBe('none');
  expect(Object.keys(capacitorConfig.server)).toEqual(['errorPath']);
  expect(existsSync(`public/${capacitorConfig.server.errorPath}`)).toBe(true);
});

describe('the Android project', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');

  it('turns off backup and device transfer', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:fullBackupContent="false"');
    const [, name] = /android:dataExtractionRules="@xml\/(\w+)"/.exec(manifest);
    const rules = read(`android/app/src/main/res/xml/${name}.xml`);
    for (const way of ['cloud-backup', 'device-transfer']) {
      for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
        expect(rules.split(way)[1]).toContain(`<exclude domain="${domain}" path="." />`);
      }
    }
  });

  it('ends up with only the permissions in use', () => {
    const manifests = plugins.map((name) => read(`node_modules/${name}/android/src/main/AndroidManifest.xml`));
    const tags = [...[manifest, ...manifests].join().matchAll(/<uses-permission[^>]*permission\.(\w+)"[^>]*>/g)];
    const removed = tags.filter(([tag]) => tag.includes('tools:node="remove"')).map(([, name]) => name);
    expect(new Set(tags.map(([, name]) => name).filter((name) => !removed.includes(name)))).toEqual(
      new Set([
        'INTERNET',
        'ACCESS_NETWORK_STATE',
        'RECORD_AUDIO',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'WAKE_LOCK',
      ]),
    );
  });

  it('turns away a Huawei web view that is older than the app needs', () => {
    expect(capacitorConfig.android.minHuaweiWebViewVersion).toBe(15);
  });

  it("registers the app's own plugin, with the methods of its stand-in, and may look for a dictation popup", () => {
    const source = (name) => read(`android/app/src/main/java/org/antragshilfe/app/${name}.java`);
    expect(source('MainActivity')).toMatch(/registerPlugin\(SystemScreensPlugin.class\);\s+super.onCreate/);
    const methods = [...source('SystemScreensPlugin').matchAll(/@PluginMethod\s+public void (\w+)/g)];
    expect(methods.map(([, name]) => name)).toEqual(
      Object.keys(systemScreenStandIns({ platform: 'android' }).SystemScreens),
    );
    expect(manifest).toMatch(/<queries>[^]*android.speech.action.RECOGNIZE_SPEECH/);
  });

  it('has the version and every plugin', () => {
    expect(read('android/app/build.gradle')).toContain(`versionName "${version}"`);
    for (const name of plugins) expect(read('android/capacitor.settings.gradle')).toContain(`/${name}/android'`);
  });
});

describe('the iOS project', () => {
  const project = read('ios/App/App.xcodeproj/project.pbxproj');

  it('ships the privacy manifest and the permission texts in the app target', () => {
    const resources = project.split('PBXResourcesBuildPhase section')[1];
    expect(resources).toContain('PrivacyInfo.xcprivacy in Resources');
    expect(resources).toContain('InfoPlist.strings in Resources');
    expect(read('ios/App/App/PrivacyInfo.xcprivacy')).toMatch(/CA92\.1[^]*C617\.1/);
    for (const file of ['Info.plist', 'de.lproj/InfoPlist.strings', 'en.lproj/InfoPlist.strings']) {
      expect(read(`ios/App/App/${file}`).match(/NS\w+UsageDescription/g)).toEqual([
        'NSCameraUsageDescription',
        'NSMicrophoneUsageDescription',
        'NSPhotoLibraryAddUsageDescription',
        'NSPhotoLibraryUsageDescription',
        'NSSpeechRecognitionUsageDescription',
      ]);
    }
  });

  it('has the version and every plugin', () => {
    expect(new Set(project.match(/(?<=MARKETING_VERSION = ).*(?=;)/g))).toEqual(new Set([version]));
    for (const name of plugins) expect(read('ios/App/Podfile')).toContain(`/node_modules/${name}'`);
  });
});
