import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

import {baseColors, type ColorScheme, type ThemeColors} from './tokens';

extend([a11yPlugin, mixPlugin]);

const LIGHTNESS_STEP = 0.02;

type BrandColors = {primaryColor: string; buttonColor: string};

/** Pure white or pure black has a contrast of at least 4.5:1 on every color. */
function getForegroundColor(background: string): string {
  return colord('#FFFFFF').isReadable(background) ? '#FFFFFF' : '#000000';
}

/** Darkens `color` (lightens it in the dark scheme) until it has 4.5:1 on all `backgrounds`. */
function adjustForContrast(color: string, backgrounds: string[], scheme: ColorScheme): string {
  if (backgrounds.every(background => colord(color).isReadable(background))) {
    return color;
  }
  const step = scheme === 'dark' ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  return adjustForContrast(colord(color).lighten(step).toHex(), backgrounds, scheme);
}

/** Returns the fill of a field inside the header, on which `onBrand` keeps 4.5:1. */
function getBrandFieldColor(brand: string, onBrand: string): string {
  const tint = colord(brand)
    .mix('#FFFFFF', colord(onBrand).isDark() ? 0.45 : 0.14, 'rgb')
    .toHex();
  return colord(onBrand).isReadable(tint) ? tint : colord(brand).mix('#000000', 0.2, 'rgb').toHex();
}

export function createThemeColors(
  scheme: ColorScheme,
  {primaryColor, buttonColor}: BrandColors,
): ThemeColors {
  const base = baseColors[scheme];
  const onBrand = getForegroundColor(primaryColor);
  const brandField = getBrandFieldColor(primaryColor, onBrand);
  const mutedOnBrand = colord(onBrand).mix(brandField, 0.25, 'rgb').toHex();
  const softRatio = scheme === 'dark' && colord(primaryColor).isDark() ? 0.28 : 0.11;
  const accentSoft = colord(base.surface).mix(primaryColor, softRatio, 'rgb').toHex();
  const accentBackgrounds = [base.background, base.surface, base.surfaceRaised, accentSoft];

  return {
    ...base,
    brand: primaryColor,
    onBrand,
    onBrandMuted: colord(mutedOnBrand).isReadable(brandField) ? mutedOnBrand : onBrand,
    starOnBrand: colord(base.star).isReadable(primaryColor, {size: 'large'}) ? base.star : onBrand,
    brandField,
    accent: adjustForContrast(primaryColor, accentBackgrounds, scheme),
    accentSoft,
    button: buttonColor,
    onButton: getForegroundColor(buttonColor),
  };
}
