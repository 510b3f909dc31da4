import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../../test/index.ts';

jest.mock('../../menu/MenuScreen.tsx', () => ({
  MenuScreen() {
    throw new RangeError('Render failed');
  },
}));

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));

describe('a screen that fails to render', () => {
  it('is reported and replaced by a message', async () => {
    const app = await renderApp();

    await pressButton('Menu');

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(app.services.crashReporter.recordedErrors).toEqual([new RangeError('Render failed')]);
  });

  it('returns to Today on retry', async () => {
    await renderApp();
    await pressButton('Menu');

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Log dose' })).toBeOnTheScreen();
  });
});
