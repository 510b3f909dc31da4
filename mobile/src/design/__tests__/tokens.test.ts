import { hex as getContrastRatio } from 'wcag-contrast';
import { DARK_COLORS, LIGHT_COLORS } from '../tokens.ts';

const TEXT_COLORS_BY_BACKGROUND = {
  background: ['text', 'mutedText', 'primary', 'warning', 'danger'],
  surface: ['text', 'mutedText', 'primary', 'warning', 'danger'],
  softPrimary: ['text', 'mutedText', 'primary'],
  softWarning: ['text', 'primary'],
  softDanger: ['text', 'primary'],
  primary: ['onPrimary'],
  danger: ['onPrimary'],
  header: ['onHeader'],
  headerTile: ['onHeader'],
};

const COLOR_PAIRS = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, textColors]) =>
  textColors.map((text) => ({ text, background })),
);

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('has a text contrast of at least 4.5 in the %s theme', (_name, colors) => {
  expect(
    COLOR_PAIRS.filter(
      ({ text, background }) => getContrastRatio(colors[text], colors[background]) < 4.5,
    ),
  ).toEqual([]);
});
