import { existsSync } from 'node:fs';
import path from 'node:path';

function findServiceFile(relativePath: string): string | undefined {
  return existsSync(path.join(import.meta.dirname, '..', relativePath)) ? relativePath : undefined;
}

export const FIREBASE_FILES = {
  android: findServiceFile('./google-services.json'),
  ios: findServiceFile('./GoogleService-Info.plist'),
};

export const HAS_FIREBASE = Boolean(FIREBASE_FILES.android ?? FIREBASE_FILES.ios);
