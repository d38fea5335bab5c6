export type ColorScheme = 'light' | 'dark';

export const SAMPLECASE_COLOR = '#4F46E5';

/** Colors that do not change with the appearance: photo overlays, paper and ink. */
const fixedColors = {white: '#FFFFFF', black: '#020617', star: '#FBBF24', online: '#4ADE80'};

const lightColors = {
  ...fixedColors,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceRaised: '#F1F5F9',
  text: '#0F172A',
  textMuted: '#64748B',
  border: '#E2E8F0',
  gray: '#475569',
  graySoft: '#E2E8F0',
  violet: '#6D28D9',
  violetSoft: '#EDE9FE',
  amber: '#92400E',
  amberSoft: '#FEF3C7',
  blue: '#1D4ED8',
  blueSoft: '#DBEAFE',
  green: '#047857',
  greenSoft: '#D1FAE5',
  cyan: '#0E7490',
  cyanSoft: '#CFFAFE',
  rose: '#BE123C',
  roseSoft: '#FFE4E6',
};

const darkColors: typeof lightColors = {
  ...fixedColors,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceRaised: '#334155',
  text: '#F1F5F9',
  textMuted: '#94A3B8',
  border: '#2B3A52',
  gray: '#CBD5E1',
  graySoft: '#334155',
  violet: '#C4B5FD',
  violetSoft: '#383268',
  amber: '#FCD34D',
  amberSoft: '#453A22',
  blue: '#93C5FD',
  blueSoft: '#223B66',
  green: '#6EE7B7',
  greenSoft: '#17463F',
  cyan: '#67E8F9',
  cyanSoft: '#17465A',
  rose: '#FDA4AF',
  roseSoft: '#522A3E',
};

export const baseColors = {light: lightColors, dark: darkColors};

/** Derived from the company's two colors by `createThemeColors`. */
const brandColorNames = [
  'brand',
  'onBrand',
  'onBrandMuted',
  'starOnBrand',
  'brandField',
  'accent',
  'accentSoft',
  'button',
  'onButton',
] as const;

export type ColorName = keyof typeof lightColors | (typeof brandColorNames)[number];
export type ThemeColors = Record<ColorName, string>;

/** A foreground color with a matching `<tone>Soft` background. */
export type Tone = 'accent' | 'gray' | 'violet' | 'amber' | 'blue' | 'green' | 'cyan' | 'rose';

export const colorNames = [...Object.keys(lightColors), ...brandColorNames];

export const fontSizes = {
  poster: 44,
  display: 28,
  title: 22,
  heading: 19,
  large: 16,
  body: 15,
  caption: 13,
  small: 12,
};

export const MAX_FONT_SCALE = 2;
/** A header keeps its title and its actions on one line, as the system's bars do. */
export const HEADER_MAX_FONT_SCALE = 1.25;

export const radii = {card: 20, button: 16, input: 12};

export const maxWidths = {form: 440, content: 680, columns: 1024};

export const WIDE_LAYOUT_MIN_WIDTH = 768;

export function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}
