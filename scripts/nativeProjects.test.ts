import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { expo as app } from '../app.json';
import { version } from '../package.json';
import { DARK_COLORS, LIGHT_COLORS } from '../src/components/theme/colors';

// The projects are edited by hand after `expo prebuild`, so running it again would undo some of this.
const read = (file) => readFileSync(file, 'utf8');
const matches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

describe('the Android project', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const gradle = read('android/app/build.gradle');

  it('asks for the camera, the internet and vibration alone', () => {
    expect(matches(manifest, /<uses-permission android:name="android.permission.(\w+)"\s*\/>/g)).toEqual([
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it('is left out of backups', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  it('signs a release with the upload key or not at all', () => {
    expect(matches(gradle, /^\s*signingConfig (.*)$/gm)).toEqual(["signingConfigs.findByName('upload')"]);
  });

  it("follows the system's appearance, in the app's colours", () => {
    const resource = (file) => read(`android/app/src/main/res/${file}.xml`);
    const colors = (folder) => matches(resource(`${folder}/colors`), /"(?:ground|colorPrimary)">(#\w+)/g);
    expect(resource('values/styles')).toContain('Theme.AppCompat.DayNight');
    expect(matches(resource('values/strings'), /user_interface_style".*>(\w+)</g)).toEqual([app.userInterfaceStyle]);
    expect(colors('values')).toEqual([LIGHT_COLORS.ground, LIGHT_COLORS.tint]);
    expect(colors('values-night')).toEqual([DARK_COLORS.ground, DARK_COLORS.tint]);
    expect(resource('values/colors')).toContain(`"iconBackground">${app.android.adaptiveIcon.backgroundColor}`);
  });

  it("points to the asset links of the build's domain", () => {
    expect(manifest).toContain('android:name="asset_statements" android:resource="@string/asset_statements"');
    const [statements] = matches(gradle, /resValue "string", "asset_statements", '(.*)'$/gm);
    const [domain] = matches(read('android/gradle.properties'), /^PASSKEY_DOMAIN=(.+)$/gm);
    const compiled = statements.replace("' + project.property('PASSKEY_DOMAIN') + '", domain).replaceAll('\\\\"', '"');
    expect(JSON.parse(compiled)).toEqual([{ include: `https://${domain}/.well-known/assetlinks.json` }]);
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

  it("follows the system's appearance, from the launch screen on", () => {
    expect([setting('UIUserInterfaceStyle'), app.userInterfaceStyle]).toEqual(['Automatic', 'automatic']);
    expect(read('ios/FoodWasteRewards/SplashScreen.storyboard')).toContain('key="backgroundColor" name="Ground"');
    const bytes = matches(read('ios/FoodWasteRewards/Images.xcassets/Ground.colorset/Contents.json'), /"0x(\w+)"/g);
    expect(bytes.join('')).toBe((LIGHT_COLORS.ground + DARK_COLORS.ground).replaceAll('#', ''));
  });

  it("is associated with the build's domain, in both configurations", () => {
    const entitlements = read('ios/FoodWasteRewards/FoodWasteRewards.entitlements');
    expect(entitlements).toContain('<key>com.apple.developer.associated-domains</key>');
    expect(matches(entitlements, /<string>(.*)<\/string>/g)).toEqual(app.ios.associatedDomains);
    const project = read('ios/FoodWasteRewards.xcodeproj/project.pbxproj');
    expect(matches(project, /PASSKEY_DOMAIN = (.+);/g)).toHaveLength(2);
  });

  it('has the identifier and version of the app', () => {
    expect(read('ios/FoodWasteRewards.xcodeproj/project.pbxproj')).toContain(app.ios.bundleIdentifier);
    expect([setting('CFBundleShortVersionString'), app.version]).toEqual([version, version]);
  });
});
