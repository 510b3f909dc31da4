import { toRecordChange } from '@evenstep/core';
import { createDoseLog } from '@evenstep/core/test';
import { beforeEach, describe, expect, it } from 'vitest';
import { sendSync } from '../../../test/syncRequests.ts';
import { createTestUser } from '../../../test/testApp.ts';
import { createTestStore } from '../../../test/testStore.ts';

const { store } = await createTestStore();

const APPLIED = { status: 'applied', storedChange: null };

let user;

beforeEach(async () => {
  user = await createTestUser(store);
});

/** `time` is on 2027-01-07, when the server's clock reads 12:00. */
function createEdit(time, note = null) {
  const updatedAt = new Date(`2027-01-07T${time}Z`).toISOString();
  return toRecordChange('doseLog', createDoseLog({ id: 'dose-1', updatedAt, note }));
}

function createDeletion(time) {
  return { ...createEdit(time), fields: null };
}

async function pushChange(change) {
  return (await sendSync(user, [change])).results[0];
}

async function pullChanges() {
  return (await sendSync(user)).changes;
}

describe('POST /sync: conflicts', () => {
  it('applies the later edit', async () => {
    await pushChange(createEdit('09:00', 'first'));

    expect(await pushChange(createEdit('10:00', 'second'))).toEqual(APPLIED);
    expect(await pullChanges()).toEqual([createEdit('10:00', 'second')]);
  });

  it.each(['09:00', '10:00'])(
    'keeps the record from 10:00 against an edit from %s',
    async (time) => {
      const storedChange = createEdit('10:00', 'stored');
      await pushChange(storedChange);

      expect(await pushChange(createEdit(time, 'pushed'))).toEqual({
        status: 'superseded',
        storedChange,
      });
      expect(await pullChanges()).toEqual([storedChange]);
    },
  );

  it.each([createEdit, createDeletion])(
    'stores one change when a push is repeated',
    async (createChange) => {
      await pushChange(createChange('09:00'));

      expect(await pushChange(createChange('09:00'))).toEqual(APPLIED);
      expect(await pullChanges()).toEqual([createChange('09:00')]);
    },
  );

  it('clamps a future edit time and returns the stored change', async () => {
    expect(await pushChange(createEdit('20:00'))).toEqual({
      status: 'applied',
      storedChange: createEdit('12:00'),
    });
  });

  it('stores a clamped edit 1 ms after the stored one', async () => {
    await pushChange(createEdit('20:00'));

    await pushChange(createEdit('21:00', 'second'));

    expect(await pullChanges()).toEqual([createEdit('12:00:00.001', 'second')]);
  });

  it('returns the stored change when it normalized the text', async () => {
    const { storedChange } = await pushChange(createEdit('09:00', ' sore arm '));

    expect(storedChange).toEqual(createEdit('09:00', 'sore arm'));
  });

  it('keeps a deletion from 10:00 against a copy from 09:00', async () => {
    await pushChange(createDeletion('10:00'));

    expect(await pushChange(createEdit('09:00'))).toEqual({
      status: 'superseded',
      storedChange: createDeletion('10:00'),
    });
  });

  it('restores a deleted record for a later edit', async () => {
    await pushChange(createDeletion('09:00'));

    await pushChange(createEdit('10:00'));

    expect(await pullChanges()).toEqual([createEdit('10:00')]);
  });

  it('resolves several changes to one record in a batch', async () => {
    const { results } = await sendSync(user, [
      createEdit('09:00'),
      createDeletion('11:00'),
      createEdit('10:00'),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['applied', 'applied', 'superseded']);
    expect(await pullChanges()).toEqual([createDeletion('11:00')]);
  });

  it('keeps the latest of 10 concurrent edits', async () => {
    const minutes = [3, 9, 1, 7, 0, 5, 8, 2, 6, 4];

    await Promise.all(minutes.map((minute) => pushChange(createEdit(`09:0${minute}`))));

    expect(await pullChanges()).toEqual([createEdit('09:09')]);
  });
});

describe('pushNumber', () => {
  it('keeps a deletion when an earlier push from the same fast clock arrives late', async () => {
    await user.sendRequest('POST', '/sync', {
      cursor: 0,
      pushNumber: 2,
      changes: [createDeletion('18:01')],
    });

    const response = await user.sendRequest('POST', '/sync', {
      cursor: 0,
      pushNumber: 1,
      changes: [createEdit('18:00')],
    });

    expect(response.json().code).toBe('push_out_of_order');
    expect((await sendSync(user)).changes).toMatchObject([{ id: 'dose-1', fields: null }]);
  });
});
