import { expect, test } from '@playwright/test';
import { createProjectCopy, type ProjectCopy } from './projectCopy.ts';

const APP_DELEGATE_PATH = 'ios/Evenstep/AppDelegate.swift';
const FIREBASE_PACKAGES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

let project: ProjectCopy;

test.afterEach(() => project.deleteCopy());

for (const apiUrl of ['http://api.example.com', 'api.example.com', undefined]) {
  test(`the release configuration refuses API_URL=${apiUrl}`, async () => {
    project = await createProjectCopy();

    await expect(project.readConfig({ API_URL: apiUrl })).rejects.toThrow(
      'API_URL must be an https URL',
    );
  });
}

test('the development variant accepts http under another application id', async () => {
  project = await createProjectCopy();

  expect(
    await project.readConfig({ APP_VARIANT: 'development', API_URL: 'http://localhost:3000' }),
  ).toMatchObject({
    ios: { bundleIdentifier: 'app.evenstep.dev' },
    android: { package: 'app.evenstep.dev' },
    extra: { apiUrl: 'http://localhost:3000/' },
  });
});

test('without service files, Firebase is neither configured nor linked', async () => {
  project = await createProjectCopy();
  await project.runPrebuild();

  expect(project.readFile(APP_DELEGATE_PATH)).not.toContain('Firebase');
  expect(project.readFile('android/app/build.gradle')).not.toContain('google-services');
  for (const platform of ['android', 'ios'] as const) {
    const linkedPackages = await project.listLinkedPackages(platform);
    expect(linkedPackages).toContain('react-native-svg');
    expect(linkedPackages.filter((name) => FIREBASE_PACKAGES.includes(name))).toEqual([]);
  }
});

test('with service files, Firebase starts on both platforms', async () => {
  project = await createProjectCopy({
    'google-services.json': '{}',
    'GoogleService-Info.plist': '<plist version="1.0"><dict/></plist>',
  });
  await project.runPrebuild();

  expect(
    project.readFile(APP_DELEGATE_PATH).match(/import FirebaseCore|FirebaseApp\.configure\(\)/g),
  ).toEqual(['import FirebaseCore', 'FirebaseApp.configure()']);
  expect(project.readFile('android/app/build.gradle')).toContain('com.google.firebase.crashlytics');
  expect(await project.listLinkedPackages('ios')).toEqual(
    expect.arrayContaining(FIREBASE_PACKAGES),
  );
  expect(await project.readConfig()).toMatchObject({ extra: { hasFirebase: true } });
});
