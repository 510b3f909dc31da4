import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createSymptom,
  enterText,
  pickDateTime,
  pressButton,
  renderApp,
  selectOption,
  setUpTestServer,
} from '../../../../test/index.ts';

const server = setUpTestServer();

async function chooseSymptom(type = 'Nausea', severity = '3 Moderate') {
  await pressButton('Add a side effect');
  await selectOption(type);
  await selectOption(severity);
}

describe('logging a side effect', () => {
  it('acceptance 7: appears on the timeline offline, and syncs after reconnecting', async () => {
    const app = await renderApp({
      server,
      route: '/progress',
      prepareServices: ({ network }) => network.goOffline(),
    });

    await chooseSymptom();
    await pressButton('Save side effect');

    expect(screen.getByRole('button', { name: 'Nausea, Moderate · Today, 9:00 AM' })).toBeVisible();
    expect(await app.otherPhone.listRecords('symptom')).toEqual([]);

    await act(async () => app.network.goOnline());

    await waitFor(async () =>
      expect(await app.otherPhone.listRecords('symptom')).toMatchObject([
        { type: 'nausea', severity: 3 },
      ]),
    );
  });

  it('takes four taps from Today', async () => {
    const app = await renderApp();

    await pressButton('Add a side effect');
    await selectOption('Fatigue');
    await selectOption('2 Mild');
    await pressButton('Save side effect');

    expect(screen.getByRole('button', { name: /^Fatigue, Mild/ })).toBeVisible();
    expect(app.listRecords('symptom')).toMatchObject([
      { type: 'fatigue', severity: 2, occurredAt: '2027-01-04T09:00:00.000Z', note: null },
    ]);
  });

  it('saves one record after a double tap', async () => {
    const app = await renderApp();
    await chooseSymptom();
    const { onClick } = screen.getByRole('button', { name: 'Save side effect' }).props;

    await act(async () => [onClick({}), onClick({})]);

    expect(app.listRecords('symptom')).toHaveLength(1);
  });

  it('requires a type and a severity', async () => {
    await renderApp({ route: '/log/symptom' });

    await pressButton('Save side effect');

    expect(await screen.findByText('Choose a side effect.')).toBeVisible();
    expect(screen.getByText('Choose how strong it is.')).toBeVisible();
  });

  it('requires a name for the type Other, and trims it', async () => {
    const app = await renderApp();
    await chooseSymptom('Other');
    await pressButton('Save side effect');
    expect(await screen.findByText('Name the side effect.')).toBeVisible();

    await enterText('Name of the side effect', ' Burping ');
    await pressButton('Save side effect');

    expect(app.listRecords('symptom')).toMatchObject([{ type: 'other', customText: 'Burping' }]);
  });

  it('rejects a future time', async () => {
    await renderApp();
    await chooseSymptom();

    await pickDateTime('Time', '2027-01-04T10:00:00Z');
    await pressButton('Save side effect');

    expect(await screen.findByText('This can’t be in the future.')).toBeVisible();
  });

  it('says that a severe entry alerts nobody', async () => {
    await renderApp();

    await chooseSymptom('Abdominal pain', '4 Severe');

    expect(screen.getByText(/Contact your prescriber/)).toBeVisible();
  });

  it('asks before it discards the answers', async () => {
    const app = await renderApp();
    await chooseSymptom();

    await pressButton('Close');

    expect(await app.dialogs.findDialog()).toMatchObject({ title: 'Discard your changes?' });
  });
});

describe('the side effect history', () => {
  const symptom = createSymptom({
    type: 'other',
    customText: 'Burping',
    occurredAt: '2027-01-03T06:00:00.000Z',
    utcOffsetMinutes: -480,
    note: 'After dinner',
  });
  const renderHistory = () =>
    renderApp({ route: '/symptom-history', records: { symptom: [symptom] } });

  it('shows the note, and the time at the recorded offset', async () => {
    await renderHistory();

    expect(await screen.findByText('Moderate · Jan 2, 10:00 PM\nAfter dinner')).toBeVisible();
  });

  it('clears the custom text and keeps the time when the type changes', async () => {
    const app = await renderHistory();
    await pressButton(/^Burping/);

    await selectOption('Reflux');
    await pressButton('Save side effect');

    expect(app.listRecords('symptom')).toEqual([
      { ...symptom, type: 'reflux', customText: null, updatedAt: '2027-01-04T09:00:00.000Z' },
    ]);
  });

  it('deletes an entry after confirmation', async () => {
    const app = await renderHistory();
    await pressButton(/^Burping/);

    await pressButton('Delete side effect');
    await app.dialogs.answerDialog('Delete');

    expect(await screen.findByText('No side effects logged')).toBeVisible();
  });
});
