import {Dimensions} from 'react-native';

import {fontSizes} from '../../src/theme/tokens';

const styleSheet = new CSSStyleSheet();
let currentFontScale = 1;

/** Call this before the first render, so that its listener precedes those of the app. */
export function installFontScaling(): void {
  document.adoptedStyleSheets.push(styleSheet);
  // react-native-web resets fontScale to 1 on each resize.
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = currentFontScale;
  });
}

/** Simulates the system's text size. Unlike a phone, it ignores `maxFontSizeMultiplier`. */
export function setFontScale(fontScale: number): void {
  const rules = Object.entries(fontSizes).map(
    ([name, size]) =>
      `.text-${name}:not([aria-hidden='true'] > *) {
        font-size: ${size * fontScale}px;
        line-height: 1.3;
      }`,
  );
  currentFontScale = fontScale;
  styleSheet.replaceSync(fontScale === 1 ? '' : rules.join('\n'));
  visualViewport!.dispatchEvent(new Event('resize'));
}
