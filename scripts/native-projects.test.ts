import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { EXPO_OFFLINE } from './lib/expo.js';
import { ROOT } from './lib/run.js';
import { toolScript } from './lib/tools.js';

// Prebuild rewrites package.json and adds the native folders, so it gets a copy of the app.
const scratch = mkdtempSync(join(tmpdir(), 'job-scouting-prebuild-'));
const app = join(scratch, 'mobile');
const expo = toolScript('expo', join(ROOT, 'mobile'));
const env = { ...process.env, ...EXPO_OFFLINE, CI: '1', APP_ID: 'com.example.jobs', APP_BUILD_NUMBER: '7' };

const read = (file) => readFileSync(join(app, file), 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(([, captured]) => captured).sort();

beforeAll(() => {
  const leftOut = /^(node_modules|dist|android|ios|\.expo|\.env.*)$/;
  cpSync(join(ROOT, 'mobile'), app, { recursive: true, filter: (path) => !leftOut.test(basename(path)) });
  symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'), 'junction');
  execFileSync(process.execPath, [expo, 'prebuild', '--no-install'], { cwd: app, env });
}, 300_000);

afterAll(() => rmSync(scratch, { recursive: true }));

describe('the Android project', () => {
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');
  const KEPT = /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g;
  const REMOVED = /<uses-permission android:name="android\.permission\.(\w+)"[^>]*tools:node="remove"/g;

  test('asks only for the permissions that the app uses', () => {
    expect(captures(manifest(), KEPT)).toEqual(['CAMERA', 'INTERNET', 'POST_NOTIFICATIONS', 'VIBRATE']);
  });

  test('removes the libraries’ permissions that a store would question', () => {
    expect(captures(manifest(), REMOVED)).toEqual(
      expect.arrayContaining([
        'RECORD_AUDIO',
        'READ_EXTERNAL_STORAGE',
        'SCHEDULE_EXACT_ALARM',
        'USE_FULL_SCREEN_INTENT',
      ]),
    );
  });

  test('leaves what the background task and the reminders need, also after a restart', () => {
    for (const needed of ['ACCESS_NETWORK_STATE', 'RECEIVE_BOOT_COMPLETED', 'WAKE_LOCK'])
      expect(captures(manifest(), REMOVED)).not.toContain(needed);
  });

  test('takes the return from sign-in, and allows neither backups nor plain http', () => {
    expect(manifest()).toContain('<data android:scheme="app.jobscouting"/>');
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).not.toContain('usesCleartextTraffic="true"');
  });

  test('has the owner’s id and build number', () => {
    expect(read('android/app/build.gradle')).toMatch(/applicationId 'com\.example\.jobs'[^]*versionCode 7\n/);
  });

  test('finds the Maven repository of Notifee', () => {
    const [repositories] = captures(read('android/gradle.properties'), /^android\.extraMavenRepos=(.*)/gm);
    const [{ url }] = JSON.parse(repositories);
    expect(existsSync(resolve(app, 'android/app', url, 'app/notifee/core/maven-metadata.xml'))).toBe(true);
  });

  test('has the adaptive icon and the navy splash', () => {
    expect(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
    expect(read('android/app/src/main/res/values/colors.xml')).toContain('"splashscreen_background">#091E60');
  });
});

describe('the iOS project', () => {
  const info = () => read('ios/JobScouting/Info.plist');

  test('asks only for the camera and photos, in our own words', () => {
    expect(captures(info(), /<key>NS(\w+)UsageDescription/g)).toEqual(['Camera', 'PhotoLibrary']);
    expect(info()).not.toContain('Allow $(PRODUCT_NAME)');
  });

  test('takes the return from sign-in, and keeps App Transport Security on', () => {
    expect(info()).toContain('<string>app.jobscouting</string>');
    expect(info()).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  test('uses the scene life cycle, which the iOS 27 SDK requires', () => {
    expect(info()).toMatch(/UIApplicationSceneManifest[^]*UISceneDelegateClassName/);
    expect(read('ios/JobScouting/AppDelegate.swift')).not.toContain('UIWindow(frame');
  });

  test('may run the background task, and leaves its files readable while the phone is locked', () => {
    expect(info()).toMatch(/UIBackgroundModes<\/key>\s*<array>((?!<\/array>)[^])*<string>processing</);
    expect(info()).toMatch(
      /BGTaskSchedulerPermittedIdentifiers<\/key>\s*<array>\s*<string>com\.expo\.modules\.backgroundtask/,
    );
    expect(read('ios/JobScouting/JobScouting.entitlements')).not.toContain('NSFileProtectionComplete');
  });

  test('has our icon, with no transparency', async () => {
    const icon = join(app, 'ios/JobScouting/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png');
    const [generated, drawn] = await Promise.all(
      [icon, join(app, 'assets/icon.png')].map((file) => sharp(file).stats()),
    );
    expect(generated).toMatchObject({ isOpaque: true, dominant: drawn.dominant });
  });
});

test.each(['http://jobs.example.com', ''])(
  'bundling a release fails with the backend "%s"',
  { timeout: 300_000 },
  (url) => {
    const { status, stderr } = spawnSync(
      process.execPath,
      [expo, 'export:embed', '--platform', 'android', '--dev', 'false', '--bundle-output', 'release.js'],
      { cwd: app, env: { ...env, NODE_ENV: undefined, EXPO_PUBLIC_API_URL: url }, encoding: 'utf8' },
    );
    expect(stderr).toContain('needs an https address in EXPO_PUBLIC_API_URL');
    expect(status).not.toBe(0);
  },
);
