import { RECORD_TYPES } from '@evenstep/core';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createDoseLog,
  createRecordsOfEveryType,
  pressButton,
  renderApp,
} from '../../../../test/index.ts';
import { storeChanges } from '../../../db/syncState.ts';

const DOSE_HEADER = '\uFEFFDate,Time,Time zone,Medication,Dose,Site,Note';

async function exportText(app, buttonName) {
  await pressButton(buttonName);
  await waitFor(() => expect(app.services.sharedFiles.shares).toHaveLength(1));
  return app.services.sharedFiles.shares.pop().text;
}

describe('export', () => {
  it('shares every record type of a free account as JSON, offline', async () => {
    const records = createRecordsOfEveryType();
    const app = await renderApp({ route: '/export', records });

    const content = JSON.parse(await exportText(app, /^Everything/));

    expect(content.account).toEqual(app.account);
    for (const type of RECORD_TYPES) expect(content.records[type]).toContainEqual(records[type][0]);
  });

  it('quotes a note, and leaves none of it in a later, shorter file', async () => {
    const notedLog = createDoseLog({
      takenAt: '2027-01-04T08:00:00.000Z',
      note: 'Sore, "a bit"\nthen fine',
    });
    const app = await renderApp({
      route: '/export',
      records: { doseLog: [notedLog, createDoseLog()] },
    });
    const notedRow =
      '2027-01-04,08:00,UTC+00:00,Wegovy,0.25 mg,Left belly,"Sore, ""a bit""\nthen fine"';
    const plainRow = '2027-01-04,09:00,UTC+00:00,Wegovy,0.25 mg,Left belly,';

    const firstText = await exportText(app, 'Doses');
    const deletion = {
      type: 'doseLog',
      id: notedLog.id,
      updatedAt: notedLog.updatedAt,
      fields: null,
    };
    storeChanges(app.database, [deletion], { isPending: false });
    const secondText = await exportText(app, 'Doses');

    expect(firstText).toBe([DOSE_HEADER, notedRow, plainRow].join('\r\n'));
    expect(secondText).toBe([DOSE_HEADER, plainRow].join('\r\n'));
  });

  it('shares no file for a table without records', async () => {
    const app = await renderApp({ route: '/export' });

    await pressButton('Side effects');

    expect(await app.dialogs.findDialog()).toMatchObject({
      message: 'You haven’t logged any side effects.',
    });
    expect(app.services.sharedFiles.shares).toEqual([]);
  });

  it('shows a failed write', async () => {
    const app = await renderApp({ route: '/export' });
    jest.spyOn(app.services.sharedFiles, 'writeTextFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton(/^Everything/);

    expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });
});
