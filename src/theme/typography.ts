import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const fontSources = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

// Each weight is a family: with `fontWeight`, Android replaces a loaded font by the system's.
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  hero: { fontSize: 48, lineHeight: 56, fontFamily: fontFamilies.bold, letterSpacing: -1.2 },
  display: { fontSize: 36, lineHeight: 42, fontFamily: fontFamilies.bold, letterSpacing: -1 },
  title: { fontSize: 26, lineHeight: 32, fontFamily: fontFamilies.bold, letterSpacing: -0.6 },
  heading: { fontSize: 17, lineHeight: 24, fontFamily: fontFamilies.bold, letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  footnote: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
} as const;

export type TextVariant = keyof typeof typography;
export type FontWeight = keyof typeof fontFamilies;

/** Returns how far the system's text size may enlarge `variant`. Large variants need less. */
export function getMaxFontScale(variant: TextVariant): number {
  return typography[variant].fontSize > typography.heading.fontSize ? 1.2 : 1.6;
}
