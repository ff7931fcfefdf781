import { useState, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, widths } from '../theme';
import { screenStyles } from './Screen';

function useContentStyle(wide: boolean): ScrollViewProps['contentContainerStyle'] {
  const { bottom } = useSafeAreaInsets();
  return [screenStyles.centered, styles.content, { paddingBottom: bottom + space.xl }, wide && styles.wide];
}

export type ScrollRef = KeyboardAwareScrollViewRef;

/** The height of the action bar that rides on the keyboard, and of a line of error text. */
const CLEAR_OF_KEYBOARD = 140;

/** Scrolls so that the caret stays in sight above the keyboard. */
export function TypingScroll(props: ScrollViewProps & { ref?: Ref<ScrollRef> }): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CLEAR_OF_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** A page of cards. */
export function Scroll({
  wide = false,
  ...rest
}: ScrollViewProps & { wide?: boolean; ref?: Ref<ScrollRef> }): ReactNode {
  return <TypingScroll {...rest} contentContainerStyle={useContentStyle(wide)} />;
}

interface ListProps<Item> extends Omit<FlatListProps<Item>, 'renderItem' | 'numColumns'> {
  render(item: Item): ReactNode;
  columns?: number;
  ref?: Ref<FlatList<Item>>;
}

/** At first, rows beyond the screen would only hold up the pictures of those on it. */
const SCREENS_DRAWN = { opening: 1.2, scrolling: 5 };

/** A list that draws only what is near the screen, so its length costs nothing. */
export function List<Item extends { id: string }>({
  render,
  columns = 1,
  contentContainerStyle,
  ...rest
}: ListProps<Item>): ReactNode {
  const content = useContentStyle(columns > 1);
  const [scrolled, setScrolled] = useState(false);
  return (
    <FlatList
      key={columns}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={scrolled ? SCREENS_DRAWN.scrolling : SCREENS_DRAWN.opening}
      onScroll={() => setScrolled(true)}
      {...rest}
      numColumns={columns}
      columnWrapperStyle={columns > 1 && styles.columns}
      contentContainerStyle={[content, styles.list, contentContainerStyle]}
      ListHeaderComponentStyle={styles.cell}
      renderItem={({ item }) => <View style={[styles.cell, columns > 1 && styles.half]}>{render(item)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.md, gap: space.md },
  // A list adds up its cells to know where it is, and would not count a gap between them.
  list: { gap: 0 },
  cell: { paddingBottom: space.md },
  wide: { maxWidth: widths.wide },
  columns: { justifyContent: 'space-between' },
  half: { width: '49%' },
});
