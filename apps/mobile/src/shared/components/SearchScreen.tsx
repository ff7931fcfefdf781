import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { ActionBar, Screen, screenStyles } from './Screen';
import { SearchBox } from './SearchBox';

interface Props {
  title: string;
  search: Parameters<typeof SearchBox>[0];
  add: { label: string; onPress(): void };
  /** The list. */
  children: ReactNode;
}

/** A list with a search box above it and an Add button below. */
export function SearchScreen({ title, search, add, children }: Props): ReactNode {
  return (
    <Screen title={title}>
      <View style={[screenStyles.centered, screenStyles.banner]}>
        <SearchBox {...search} />
      </View>
      <View style={screenStyles.page}>{children}</View>
      <ActionBar>
        <Button main icon="plus" {...add} />
      </ActionBar>
    </Screen>
  );
}
