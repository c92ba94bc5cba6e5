import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { darkTheme, lightTheme } from '@/constants/theme';
import { LOCALES, SOURCE_LOCALE } from '@/utils/languages';

// Generates the iOS and Android projects, which needs neither SDK, and checks what a store build would contain.

/** Prebuild edits package.json, so it runs on a copy of its inputs. */
const PROJECT_DIRECTORY = 'build/native';
const PREBUILD_INPUTS = ['package.json', 'app.json', 'app.config.ts', 'assets/images', 'assets/locales'];

// docs/privacy.md gives the reason for each.
const IOS_PERMISSIONS = ['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription'];
const ANDROID_PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'ACCESS_NETWORK_STATE', 'INTERNET'];

const readProjectFile = (path: string) => readFileSync(join(PROJECT_DIRECTORY, path), 'utf8');
const listMatches = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1]!);

function generateProjects() {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  for (const path of PREBUILD_INPUTS) cpSync(path, join(PROJECT_DIRECTORY, path), { recursive: true });
  execSync(`npx expo prebuild ${PROJECT_DIRECTORY} --no-install`, { stdio: 'inherit' });
}

function checkIosProject() {
  const infoPlist = readProjectFile('ios/Tabifare/Info.plist');
  // An app that is built with the iOS 27 SDK does not launch without the scene life cycle.
  assert.match(infoPlist, /<key>UIApplicationSceneManifest<\/key>.*<key>UISceneDelegateClassName<\/key>/s);
  assert.match(readProjectFile('ios/Tabifare/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
  assert.deepEqual(listMatches(infoPlist, /<key>(\w+UsageDescription)<\/key>/g).sort(), IOS_PERMISSIONS);
}

/** Gradle merges each library's manifest into the app's. */
function readLibraryManifests(): string[] {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .filter((directory) => directory.startsWith('node_modules'))
    .map((directory) => join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));
}

function checkAndroidPermissions() {
  const appManifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const manifests = [appManifest, ...readLibraryManifests()].join('\n');
  const declaredNames = listMatches(manifests, /<uses-permission[^>]+android:name="[\w.]+\.(\w+)"/g);
  const removedNames = listMatches(appManifest, /<uses-permission[^>]+\.(\w+)"[^>]+tools:node="remove"/g);
  const mergedNames = [...new Set(declaredNames)].filter((name) => !removedNames.includes(name));
  assert.deepEqual(mergedNames.sort(), ANDROID_PERMISSIONS);
}

function checkAndroidAccent() {
  const readAccent = (path: string) =>
    listMatches(readProjectFile(`android/app/src/main/res/${path}`), /name="colorAccent">([^<]+)</g);
  assert.deepEqual(readAccent('values/styles.xml'), ['@color/colorAccent']);
  assert.deepEqual(readAccent('values/colors.xml'), [lightTheme.accent]);
  assert.deepEqual(readAccent('values-night/colors.xml'), [darkTheme.accent]);
}

function checkLanguages() {
  const [iosLocaleList = ''] = listMatches(
    readProjectFile('ios/Tabifare/Info.plist'),
    /CFBundleLocalizations(.*?)<\/array>/gs,
  );
  assert.deepEqual(listMatches(iosLocaleList, /<string>(.+?)</g), LOCALES);
  const androidLocaleList = readProjectFile('android/app/src/main/res/xml/locales_config.xml');
  assert.deepEqual(listMatches(androidLocaleList, /android:name="(.+?)"/g), LOCALES);
  for (const locale of LOCALES.filter((candidate) => candidate !== SOURCE_LOCALE)) {
    const prompts = readProjectFile(`ios/Tabifare/Supporting/${locale}.lproj/InfoPlist.strings`);
    assert.deepEqual(listMatches(prompts, /(\w+UsageDescription)/g).sort(), IOS_PERMISSIONS);
  }
}

generateProjects();
checkIosProject();
checkAndroidPermissions();
checkAndroidAccent();
checkLanguages();
console.log(`languages: ${LOCALES.join(', ')}`);
console.log(`ios: scene life cycle; ${IOS_PERMISSIONS.join(', ')}`);
console.log(`android: accent colour; ${ANDROID_PERMISSIONS.join(', ')}`);
