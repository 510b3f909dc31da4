import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { startDevServer } from '../../server/dev/startDevServer.ts';
import { exportBundles } from './exportBundles.ts';
import { OUTPUT_DIRECTORY } from './paths.ts';

const PREVIEW_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');

/** The browser preview and the server, each on a free loopback port. */
export interface PreviewStack {
  appUrl: string;
  apiUrl: string;
  getSignInCode(email: string): string;
  close(): Promise<void>;
}

export function buildPreview(): Promise<void> {
  return exportBundles('mobile/dev', [
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    PREVIEW_DIRECTORY,
  ]);
}

export async function startPreviewStack(options: {
  databaseUrl?: string;
  hasSampleAccounts: boolean;
}): Promise<PreviewStack> {
  const codesByEmail = new Map<string, string>();
  const apiServer = await startDevServer({
    ...options,
    host: '127.0.0.1',
    port: 0,
    aiClient: null,
    onSignInCode: (email, code) => codesByEmail.set(email, code),
  });
  const appServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true, dotfiles: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(appServer, 'listening');

  return {
    appUrl: `http://127.0.0.1:${(appServer.address() as AddressInfo).port}`,
    apiUrl: apiServer.url,
    getSignInCode(email) {
      const code = codesByEmail.get(email);
      if (!code) throw new Error(`No sign-in code was sent to ${email}`);
      return code;
    },
    async close() {
      appServer.close().closeAllConnections();
      await apiServer.close();
    },
  };
}
