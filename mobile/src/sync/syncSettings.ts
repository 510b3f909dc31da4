import { defineSetting } from '../db/settings.ts';

/** The account version that this phone has pulled up to. It commits with the pulled rows. */
export const syncCursorSetting = defineSetting('syncCursor', 0);

export const firstPullSetting = defineSetting('hasCompletedFirstPull', false);

/** The number of the last push that was sent, whether or not it arrived. */
export const pushNumberSetting = defineSetting('pushNumber', 0);
