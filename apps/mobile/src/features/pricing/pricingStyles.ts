import { space } from '@shared/theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  cost: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end' },
  summary: { gap: space.xs },
});
