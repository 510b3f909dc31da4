import { act, screen, waitFor } from '@testing-library/react-native';
import { enterText, pressButton } from '../../../../test/index.ts';
import { createPdf, openReport } from './reportActions.ts';

describe('printing', () => {
  it.each([
    ['US', 'letter'],
    ['DE', 'a4'],
  ])('in region %s uses %s paper', async (regionCode, expectedPaperName) => {
    const app = await openReport({ locale: { regionCode } });

    expect((await createPdf(app)).paperName).toBe(expectedPaperName);
  });

  it('shows progress, and offers a retry that keeps the questions', async () => {
    const app = await openReport();
    const printing = Promise.withResolvers();
    const printPdf = jest
      .spyOn(app.services.pdfPrinter, 'createPdf')
      .mockReturnValueOnce(printing.promise);
    await enterText(/^Questions/, 'Is this normal?');
    await pressButton('Create PDF');
    expect(await screen.findByRole('button', { name: 'Creating PDF…' })).toBeDisabled();
    await waitFor(() => expect(printPdf).toHaveBeenCalled());

    await act(async () => printing.reject(new Error('No space left on device')));

    expect(await screen.findByText(/^The PDF couldn’t be created/)).toBeVisible();
    expect(app.listRecords('reportLog')).toEqual([]);
    expect((await createPdf(app, 'Try again')).text).toContain('Is this normal?');
  });

  it('opens no preview after the user has left', async () => {
    const app = await openReport();
    const printing = Promise.withResolvers();
    const printPdf = jest
      .spyOn(app.services.pdfPrinter, 'createPdf')
      .mockReturnValueOnce(printing.promise);
    await pressButton('Create PDF');
    await waitFor(() => expect(printPdf).toHaveBeenCalled());
    await pressButton('Back');

    await act(async () => printing.resolve('file:///cache/report.pdf'));

    expect(screen.queryByText('Period')).toBeNull();
    expect(app.listRecords('reportLog')).toEqual([]);
  });
});

describe('the Pro gate', () => {
  it('opens the paywall for a free user, on arrival and on Create PDF', async () => {
    const app = await openReport({ account: {} });
    expect(await screen.findByRole('button', { name: 'Start trial' })).toBeVisible();

    await pressButton('Back');
    await pressButton('Create PDF');

    expect(await screen.findByRole('button', { name: 'Start trial' })).toBeVisible();
    expect(app.services.pdfPrinter.requests).toEqual([]);
  });

  it('accepts a cached entitlement offline', async () => {
    const app = await openReport({ prepareServices: ({ network }) => network.goOffline() });

    expect((await createPdf(app)).text).toContain('13 of 13 logged');
  });
});
