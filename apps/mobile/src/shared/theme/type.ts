import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { StyleSheet, type TextStyle } from 'react-native';

export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const face = (fontSize: number, weight: keyof typeof fonts): TextStyle => ({
  fontSize,
  fontFamily: fonts[weight],
  lineHeight: Math.round(fontSize * 1.35),
});

export const faces = StyleSheet.create({
  display: face(26, 'bold'),
  title: face(18, 'bold'),
  section: face(16, 'bold'),
  input: face(16, 'regular'),
  row: face(15, 'semibold'),
  body: face(14, 'regular'),
  chip: face(13, 'semibold'),
  caption: face(12, 'regular'),
  badge: face(11, 'semibold'),
});
export type Face = keyof typeof faces;
