import { expect, test } from 'vitest';
import { createDoseLog } from '../../../test/factories.ts';
import { INJECTION_SITES } from '../../records/index.ts';
import { getSiteLastUseDates, isSiteRecentlyUsed, suggestInjectionSite } from '../index.ts';

const doseLogs = [
  createDoseLog({ takenAt: '2027-01-11T09:00:00Z', site: 'abdomen_left' }),
  createDoseLog({ takenAt: '2027-01-04T09:00:00Z', site: 'thigh_left' }),
  createDoseLog({ takenAt: '2026-12-28T09:00:00Z', site: 'abdomen_left' }),
  createDoseLog({ takenAt: '2027-01-05T09:00:00Z', site: null }),
];

test('suggests the first site in enum order when there is no log', () => {
  const enabledSites = [...INJECTION_SITES].reverse();
  expect(suggestInjectionSite({ doseLogs: [], enabledSites })).toBe('abdomen_left');
});

test('suggests a site that was never used before a used one', () => {
  expect(suggestInjectionSite({ doseLogs, enabledSites: INJECTION_SITES })).toBe('abdomen_right');
});

test('suggests the enabled site whose last use is oldest', () => {
  const enabledSites = ['abdomen_left', 'thigh_left'];
  expect(suggestInjectionSite({ doseLogs, enabledSites })).toBe('thigh_left');
});

test('the last use of a site ignores logs after the date', () => {
  expect(getSiteLastUseDates({ doseLogs, date: '2027-01-10' })).toEqual({
    abdomen_left: '2026-12-28',
    thigh_left: '2027-01-04',
  });
});

test.each([
  ['2027-01-11', true],
  ['2027-01-04', true],
  ['2027-01-03', false],
  ['2027-01-12', false],
  [undefined, false],
])('for a log on 2027-01-11, a last use on %s warns: %s', (lastUseDate, expected) => {
  expect(isSiteRecentlyUsed({ lastUseDate, date: '2027-01-11' })).toBe(expected);
});
