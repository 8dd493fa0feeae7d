import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { expo as app } from '../app.json';
import { version } from '../package.json';

// The projects are edited by hand after `expo prebuild`, so running it again would undo some of this.
const read = (file) => readFileSync(file, 'utf8');
const matches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

describe('the Android project', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const gradle = read('android/app/build.gradle');

  it('asks for the camera and the internet alone', () => {
    expect(matches(manifest, /<uses-permission android:name="android.permission.(\w+)"\s*\/>/g)).toEqual([
      'CAMERA',
      'INTERNET',
    ]);
  });

  it('is left out of backups', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  it('signs a release with the upload key or not at all', () => {
    expect(matches(gradle, /^\s*signingConfig (.*)$/gm)).toEqual(["signingConfigs.findByName('upload')"]);
  });

  it('stays light when the phone is dark', () => {
    expect(read('android/app/src/main/res/values/styles.xml')).not.toContain('DayNight');
  });

  it('has the identifier and version of the app', () => {
    expect(gradle).toContain(`applicationId '${app.android.package}'`);
    expect(gradle).toContain(`versionName "${version}"`);
  });
});

describe('the iOS project', () => {
  const plist = read('ios/FoodWasteRewards/Info.plist');
  const setting = (key) => matches(plist, new RegExp(`<key>${key}</key>\\s*<string>(.*)</string>`, 'g'))[0];

  it("starts from Expo's scene delegate, without which iOS 27 stops the app at launch", () => {
    const expoSource = read('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift');
    expect(matches(expoSource, /@objc\((\w+)\)\s*open class/g)).toEqual([setting('UISceneDelegateClassName')]);
    expect(plist).toMatch(/<key>UIApplicationSceneManifest<\/key>[\s\S]*UIWindowSceneSessionRoleApplication/);

    const appDelegate = read('ios/FoodWasteRewards/AppDelegate.swift');
    expect(appDelegate).toContain('class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider {');
    // The scene delegate makes the window and starts React Native, which must not happen twice.
    expect(appDelegate).not.toMatch(/startReactNative|UIWindow\(/);
  });

  it('explains the microphone for as long as the camera library links a request for it', () => {
    const factory = read('node_modules/react-native-vision-camera/ios/Hybrid Objects/HybridCameraFactory.swift');
    expect(setting('NSMicrophoneUsageDescription') !== undefined).toBe(factory.includes('requestAccess(for: .audio)'));
  });

  it('gives the reasons in app.json, and no others', () => {
    const usages = matches(plist, /<key>(\w+UsageDescription)<\/key>/g).map((key) => [key, setting(key)]);
    expect(Object.fromEntries(usages)).toEqual(app.ios.infoPlist);
  });

  it('stays light when the phone is dark', () => {
    expect(setting('UIUserInterfaceStyle')).toBe('Light');
  });

  it('has the identifier and version of the app', () => {
    expect(read('ios/FoodWasteRewards.xcodeproj/project.pbxproj')).toContain(app.ios.bundleIdentifier);
    expect([setting('CFBundleShortVersionString'), app.version]).toEqual([version, version]);
  });
});
