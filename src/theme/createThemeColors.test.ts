import {colord} from 'colord';
import fc from 'fast-check';

import {createThemeColors} from './createThemeColors';

const TONES = ['accent', 'gray', 'violet', 'amber', 'blue', 'green', 'cyan', 'rose'];

const TEXT_ON_BACKGROUND_PAIRS = [
  ['onBrand', 'brand'],
  ['onBrand', 'brandField'],
  ['onBrandMuted', 'brandField'],
  ['onButton', 'button'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['gray', 'surfaceRaised'],
  ['text', 'accentSoft'],
  ...TONES.flatMap(tone => [`${tone}Soft`, 'surface', 'background'].map(name => [tone, name])),
];

const channel = fc.integer({min: 0, max: 255});
const hexColor = fc.record({r: channel, g: channel, b: channel}).map(rgb => colord(rgb).toHex());

test.each(['light', 'dark'] as const)('%s text has a contrast of 4.5:1 for any brand', scheme => {
  fc.assert(
    fc.property(hexColor, color => {
      const colors = createThemeColors(scheme, {primaryColor: color, buttonColor: color});

      const illegiblePairs = TEXT_ON_BACKGROUND_PAIRS.filter(
        ([text, background]) => colord(colors[text]).contrast(colors[background]) < 4.5,
      );

      expect(illegiblePairs).toEqual([]);
    }),
    {seed: 1, examples: [['#FFFF00'], ['#050505'], ['#FFFFFF'], ['#777777']]},
  );
});

test('uses a legible brand color unchanged as the accent', () => {
  const colors = createThemeColors('light', {primaryColor: '#0F766E', buttonColor: '#0F766E'});

  expect(colors.accent).toBe('#0F766E');
});
