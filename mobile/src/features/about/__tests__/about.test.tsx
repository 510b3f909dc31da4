import { readFileSync } from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton, renderApp, renderSignedOutApp } from '../../../../test/index.ts';
import { PRIVACY_SECTIONS } from '../privacyPolicy.ts';

describe('About', () => {
  it('opens the source of a formula', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp({ route: '/about' });

    await fireEvent.press(screen.getByRole('link', { name: /^Mifflin/ }));

    expect(openUrl).toHaveBeenCalledWith('https://pubmed.ncbi.nlm.nih.gov/2305711/');
  });
});

describe('the privacy screen', () => {
  it('has the text of PRIVACY.md', () => {
    const markdown = readFileSync(require.resolve('../../../../../PRIVACY.md'), 'utf8');
    const expectedBlocks = PRIVACY_SECTIONS.flatMap(({ title, paragraphs }) => [
      `## ${title}`,
      ...paragraphs,
    ]);

    expect(markdown.trim().split(/[\r\n]+/)).toEqual(['# Privacy', ...expectedBlocks]);
  });

  it('opens from Welcome', async () => {
    await renderSignedOutApp();

    await pressButton('How your data is handled');

    expect(await screen.findByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
  });

  it.each([
    ['Continue with email', renderSignedOutApp],
    ['Log dose', renderApp],
  ])('goes back to the screen with "%s" after a link opened it', async (buttonName, launchApp) => {
    await launchApp({ route: '/privacy' });

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: buttonName })).toBeOnTheScreen();
  });
});
