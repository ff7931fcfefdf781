import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, tones, type Tone } from '../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Decoration only: whatever holds it carries the name that a screen reader speaks. */
export function Icon({
  name,
  size = 22,
  color = colors.text,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactNode {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}

export function IconDisc({
  name,
  tone = 'good',
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: tones[tone].ground };
  return (
    <View style={[disc, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={name} size={size * 0.55} color={tones[tone].ink} />
    </View>
  );
}
