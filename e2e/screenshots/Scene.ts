import type { Page } from '@playwright/test';

/** One screenshot. Each file in scenes/ exports `SCENES`, and each scene gets a new server. */
export interface Scene {
  name: string;
  /** Omit it for a signed-out screen. An address without a sample account opens onboarding. */
  email?: string;
  route?: string;
  /** The viewport height, for a screen that is longer than a phone. */
  height?: number;
  preparePage?: (page: Page) => Promise<unknown>;
}
