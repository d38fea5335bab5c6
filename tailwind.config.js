const {colorNames, fontSizes, maxWidths, radii, toKebabCase} = require('./src/theme/tokens');

const mapValues = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {relative: true, files: ['./src/**/*.{ts,tsx}']},
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeScope sets these variables, so a class follows the appearance and the company's colors.
    colors: Object.fromEntries([
      ['transparent', 'transparent'],
      ...colorNames
        .map(toKebabCase)
        .map(name => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
    ]),
    extend: {
      fontSize: mapValues(fontSizes, size => `${size}px`),
      borderRadius: mapValues(radii, radius => `${radius}px`),
      maxWidth: mapValues(maxWidths, width => `${width}px`),
    },
  },
};
