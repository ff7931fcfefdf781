import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, faces, space, target } from '../theme';
import { IconButton } from './Button';
import { fieldStyles } from './forms/FieldFrame';
import { Icon } from './Icon';

export function SearchBox({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange(text: string): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={[faces.input, fieldStyles.box, styles.input]}
      />
      <View style={styles.glass}>
        <Icon name="magnify" color={colors.secondary} />
      </View>
      {value !== '' && (
        <IconButton
          look="plain"
          icon="close"
          label={t('clearSearch')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { paddingLeft: 42, paddingRight: target.least },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
