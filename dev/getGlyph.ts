import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';

export type GlyphName = keyof typeof glyphMap;

/** Returns the character of an icon in the Ionicons font. */
export function getGlyph(name: GlyphName): string {
  return String.fromCodePoint(glyphMap[name]);
}
