import { act, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { enterText, pressButton, renderApp, selectOption } from '../../../../test/index.ts';
import { createMealRecords, enterFields, getNutrientTexts } from './foodTestSupport.ts';

const BARCODE = '00012345678905';
const SHAKE = {
  name: 'Vanilla shake',
  brand: 'Acme',
  kcal: 50,
  proteinG: 10,
  carbsG: null,
  fatG: 1,
  unit: 'ml',
  servingSize: 300,
};
const NOT_FOUND = { status: 404, body: { code: 'product_not_found', message: 'Not found.' } };

async function openScanner(options = {}) {
  const app = await renderApp({ route: '/meal/barcode', ...options });
  return {
    ...app,
    stubLookup: (barcode, response = { body: { ...SHAKE, barcode } }) =>
      app.network.stubRoute(`GET /food/barcode/${barcode}`, () => response),
  };
}

async function scanBarcode(data = '012345678905', type = 'upc_a') {
  await fireEvent(await screen.findByTestId('camera'), 'scan', { data, type });
}

it('saves the chosen serving of a scanned product', async () => {
  const app = await openScanner();
  app.stubLookup(BARCODE);

  await scanBarcode();
  await selectOption('Half a serving');
  expect(screen.getByLabelText('Amount (ml)')).toHaveDisplayValue('150');
  await pressButton('Save meal');

  expect(app.listRecords('meal')).toMatchObject([{ method: 'barcode' }]);
  expect(app.listRecords('foodItem')).toMatchObject([
    { name: 'Vanilla shake (Acme)', grams: 150, kcal: 75, proteinG: 15, barcode: BARCODE },
  ]);
});

it('shows that a product’s unknown carbs count as 0', async () => {
  const app = await openScanner();
  app.stubLookup(BARCODE);

  await scanBarcode();

  expect(await screen.findByText('Blank carbs or fat count as 0 g.')).toBeVisible();
  expect(getNutrientTexts()).toEqual(['30', '150', '', '3']);
});

it('makes one lookup for repeated reports of a code, also after a failure', async () => {
  const app = await openScanner();
  app.stubLookup(BARCODE, { status: 500 });
  const { onScan } = (await screen.findByTestId('camera')).props;

  await act(async () =>
    ['012345678905', '0012345678905'].forEach((data) => onScan({ data, type: 'ean13' })),
  );
  await screen.findByText(/^Something went wrong/);
  await scanBarcode();

  expect(app.network.requests).toHaveLength(1);
});

it('looks up a UPC-E scan in its expanded form', async () => {
  const app = await openScanner();
  app.stubLookup('00012345000065');

  await scanBarcode('01234565', 'upc_e');

  expect(await screen.findByDisplayValue('Vanilla shake (Acme)')).toBeVisible();
});

it('tries 8 typed digits as EAN-8 when UPC-E misses', async () => {
  const app = await openScanner();
  app.stubLookup('00012345000065', NOT_FOUND);
  app.stubLookup('00000001234565');

  await enterText('Barcode number', '0 123456 5');
  await pressButton('Look up');

  expect(await screen.findByDisplayValue('Vanilla shake (Acme)')).toBeVisible();
});

it('opens manual entry on a 404, and finds that entry at the next scan', async () => {
  const app = await openScanner();
  app.stubLookup(BARCODE, NOT_FOUND);
  await scanBarcode();
  await enterFields({ 'Food name': 'Farm skyr', 'Protein (g)': '17', 'Calories (kcal)': '100' });
  await pressButton('Save meal');

  await pressButton('Add food');
  await pressButton(/^Barcode/);
  await scanBarcode();

  expect(await screen.findByDisplayValue('Farm skyr')).toBeVisible();
  expect(getNutrientTexts()).toEqual(['17', '100', '0', '0']);
});

it('shows "Needs connection" after a timeout, and retries with the scanned digits', async () => {
  const app = await openScanner();
  app.network.stubRoute(`GET /food/barcode/${BARCODE}`, () =>
    Promise.reject(new AxiosError('timeout exceeded', AxiosError.ECONNABORTED)),
  );
  await scanBarcode();
  expect(await screen.findByText(/^Needs connection/)).toBeVisible();

  app.stubLookup(BARCODE);
  await pressButton('Look up');

  expect(await screen.findByDisplayValue('Vanilla shake (Acme)')).toBeVisible();
});

it('finds a previously logged barcode offline', async () => {
  const app = await openScanner({ records: createMealRecords({ barcode: BARCODE }) });
  app.network.goOffline();

  await scanBarcode();

  expect(await screen.findByDisplayValue('Greek yogurt')).toBeVisible();
});

it('finds a previously logged EAN-8 offline when its digits are also a UPC-E', async () => {
  const app = await openScanner({ records: createMealRecords({ barcode: '00000001234565' }) });
  app.network.goOffline();

  await enterText('Barcode number', '01234565');
  await pressButton('Look up');

  expect(await screen.findByDisplayValue('Greek yogurt')).toBeVisible();
});

it('rejects a typed code with a wrong check digit', async () => {
  await openScanner();

  await enterText('Barcode number', '012345678906');
  await pressButton('Look up');

  expect(await screen.findByText(/isn’t a valid barcode/)).toBeVisible();
});

it('offers Settings while the camera is denied, and starts it after access is granted', async () => {
  const app = await openScanner({
    prepareServices: ({ barcodeScanner }) => (barcodeScanner.permission = 'denied'),
  });
  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
  expect(screen.getByLabelText('Barcode number')).toBeVisible();

  app.services.barcodeScanner.permission = 'granted';
  await app.resumeApp();

  expect(await screen.findByTestId('camera')).toBeVisible();
});

it('points to typed entry when the camera fails to start', async () => {
  await openScanner();

  await fireEvent(await screen.findByTestId('camera'), 'error', new Error('Camera in use'));

  expect(screen.getByText('The camera didn’t start. Type the number below.')).toBeVisible();
});
