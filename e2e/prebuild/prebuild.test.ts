import { expect, test, type Page } from '@playwright/test';
import { createProjectCopy, readLibraryManifests, type ProjectCopy } from './projectCopy.ts';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

let project: ProjectCopy;

test.beforeAll(async () => {
  project = await createProjectCopy();
  await project.runPrebuild();
});
test.afterAll(() => project.deleteCopy());

function queryXml(page: Page, xml: string, selector: string) {
  return page.evaluate(
    (query) => {
      const root = new DOMParser().parseFromString(query.xml, 'text/xml');
      if (root.querySelector('parsererror')) throw new Error('The XML is malformed');
      return [...root.querySelectorAll(query.selector)].map((element) => ({
        text: element.textContent,
        nextText: element.nextElementSibling?.textContent,
        attributes: Object.fromEntries(
          [...element.attributes].map(({ localName, value }) => [localName, value]),
        ),
      }));
    },
    { xml, selector },
  );
}

test('iOS has only the HealthKit and Sign in with Apple entitlements', async ({ page }) => {
  const keys = await queryXml(page, project.readFile('ios/Evenstep/Evenstep.entitlements'), 'key');

  expect(keys.map(({ text }) => text).sort()).toEqual([
    'com.apple.developer.applesignin',
    'com.apple.developer.healthkit',
  ]);
});

test('iOS has a usage string for each permission, and no other', async ({ page }) => {
  const keys = await queryXml(page, project.readFile('ios/Evenstep/Info.plist'), 'key');
  const usageKeys = keys.filter(({ text }) => /UsageDescription$|^UIBackgroundModes$/.test(text));

  expect(Object.fromEntries(usageKeys.map(({ text, nextText }) => [text, nextText]))).toEqual({
    NSCameraUsageDescription: expect.stringContaining('scan food barcodes'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('log a meal'),
    NSHealthShareUsageDescription: expect.stringContaining('saves them to your account'),
    NSHealthUpdateUsageDescription: expect.stringContaining('never adds'),
  });
});

test('Android keeps only the permissions that the app uses', async ({ page }) => {
  const permissions = [];
  for (const manifest of [project.readFile(MANIFEST_PATH), ...readLibraryManifests()]) {
    const elements = await queryXml(page, manifest, 'uses-permission');
    permissions.push(...elements.map(({ attributes }) => attributes));
  }
  const names = new Set(permissions.map(({ name }) => name));
  for (const { name, node } of permissions) if (node === 'remove') names.delete(name);

  expect([...names].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
    'com.android.vending.BILLING',
    'health.READ_HEART_RATE_VARIABILITY',
    'health.READ_RESTING_HEART_RATE',
    'health.READ_SLEEP',
    'health.READ_STEPS',
    'health.READ_WEIGHT',
  ]);
});

test('Android requests storage access only through Android 9', () => {
  expect(project.readFile(MANIFEST_PATH)).toContain(
    'WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28" tools:replace="android:maxSdkVersion"',
  );
});

test('both platforms exclude the database and photos from backups', () => {
  expect(project.readFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
  expect(project.readFile('ios/Evenstep/AppDelegate.swift')).toMatch(
    /URL\.documentsDirectory.*isExcludedFromBackup = true.*let delegate/s,
  );
});

test("Health Connect's privacy intents open the privacy screen", () => {
  const activity = project.readFile('android/app/src/main/java/app/evenstep/MainActivity.kt');

  for (const action of [
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ]) {
    expect(project.readFile(MANIFEST_PATH)).toContain(`"${action}"`);
    expect(activity).toContain(`"${action}"`);
  }
  expect(activity).toContain('"evenstep://privacy"');
  expect(activity).toMatch(/fun onCreate.*routeHealthPrivacyIntent\(intent\).*super\.onCreate/s);
});

test('Android requires the API level of Health Connect', () => {
  expect(project.readFile('android/gradle.properties')).toContain('android.minSdkVersion=26');
});

test('neither platform mirrors the layout in a right-to-left language', () => {
  expect(project.readFile(MANIFEST_PATH)).toContain('android:supportsRtl="false"');
  expect(project.readFile('ios/Evenstep/Info.plist')).toMatch(
    /ExpoLocalization_supportsRTL<\/key>\s*<false\/>/,
  );
});
