import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { StyleSheet, type TextStyle } from 'react-native';

export const fontAssets = { Inter_500Medium, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

function createTextStyle(
  fontFamily: keyof typeof fontAssets,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const typography = StyleSheet.create({
  balance: createTextStyle('Inter_800ExtraBold', 40, 48, -1),
  display: createTextStyle('Inter_800ExtraBold', 32, 38, -0.9),
  title: createTextStyle('Inter_800ExtraBold', 28, 34, -0.7),
  heading: createTextStyle('Inter_700Bold', 22, 28, -0.4),
  subheading: createTextStyle('Inter_700Bold', 17, 22, -0.1),
  cardTitle: createTextStyle('Inter_700Bold', 16, 21, -0.2),
  callout: createTextStyle('Inter_600SemiBold', 16, 22),
  rowLabel: createTextStyle('Inter_500Medium', 16, 22),
  body: createTextStyle('Inter_500Medium', 15, 21),
  bodyStrong: createTextStyle('Inter_600SemiBold', 15, 21, -0.1),
  footnote: createTextStyle('Inter_500Medium', 14, 20),
  footnoteStrong: createTextStyle('Inter_700Bold', 14, 20),
  caption: createTextStyle('Inter_500Medium', 13, 18),
  captionStrong: createTextStyle('Inter_600SemiBold', 13, 18),
  chip: createTextStyle('Inter_700Bold', 12, 16),
  label: { ...createTextStyle('Inter_700Bold', 12, 16, 0.4), textTransform: 'uppercase' },
  tabLabel: createTextStyle('Inter_600SemiBold', 11, 14),
});

/** These have no `lineHeight`, which misaligns the text of a TextInput on iOS. */
export const inputTypography = StyleSheet.create({
  text: { fontFamily: 'Inter_500Medium', fontSize: 16 },
  code: { fontFamily: 'Inter_700Bold', fontSize: 18, letterSpacing: 1 },
});

export const tabularNumbers: TextStyle = { fontVariant: ['tabular-nums'] };

export type TextVariant = keyof typeof typography;
