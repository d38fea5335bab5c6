/** Longer than a delay in a Bluetooth link, and shorter than a move from typing to scanning. */
export const BURST_TIMEOUT_MS = 300;

/** The slowest rate, over a code and its Enter, that counts as a scanner's. */
const MAX_MEAN_INTERVAL_MS = 75;

/** A fast typist can reach that rate with a number of up to 3 digits. */
const MIN_KEYSTROKE_COUNT = 4;

/** A field's whole text after a key. */
export type Keystroke = {text: string; timestamp: number};

type EmbeddedScan = {code: string; textWithoutCode: string};

/** Returns the current burst: the keystrokes since the last pause or deletion. */
export function appendKeystroke<Entry extends Keystroke>(
  burst: readonly Entry[],
  keystroke: Entry,
): Entry[] {
  if (keystroke.text === '') {
    return [];
  }
  const previous = burst.at(-1);
  const continuesBurst =
    previous !== undefined &&
    keystroke.timestamp - previous.timestamp < BURST_TIMEOUT_MS &&
    keystroke.text.length > previous.text.length;
  return continuesBurst ? [...burst, keystroke] : [keystroke];
}

function countCommonTrailingCharacters(first: string, second: string): number {
  let characterCount = 0;
  while (
    characterCount < first.length &&
    first.at(-characterCount - 1) === second.at(-characterCount - 1)
  ) {
    characterCount += 1;
  }
  return characterCount;
}

/** Returns the code that a scanner typed into a field, or null when a person typed the burst. */
export function findScan(burst: readonly Keystroke[], enterTimestamp: number): EmbeddedScan | null {
  const first = burst.at(0);
  const last = burst.at(-1);
  if (first === undefined || last === undefined || burst.length < MIN_KEYSTROKE_COUNT) {
    return null;
  }
  if ((enterTimestamp - first.timestamp) / burst.length > MAX_MEAN_INTERVAL_MS) {
    return null;
  }
  // The text after the cursor is the same in every keystroke, and the first one added one character.
  const suffixLength = Math.min(
    first.text.length - 1,
    ...burst.map(({text}) => countCommonTrailingCharacters(first.text, text)),
  );
  const startIndex = first.text.length - 1 - suffixLength;
  const endIndex = last.text.length - suffixLength;
  return {
    code: last.text.slice(startIndex, endIndex).trim(),
    textWithoutCode: last.text.slice(0, startIndex) + last.text.slice(endIndex),
  };
}
