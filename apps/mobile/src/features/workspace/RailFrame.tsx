import { Icon } from '@shared/components/Icon';
import { Tappable } from '@shared/components/Tappable';
import { useMeasured } from '@shared/hooks/useMeasured';
import { colors } from '@shared/theme';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styles } from './workspaceStyles';

interface Props {
  width: number;
  /** The selected item is the last one, so that end must be in sight. */
  showEnd: boolean;
  children: ReactNode;
}

/** Scrolls the rail. Where it does not all fit, an arrow says so, because Submit must never go unnoticed. */
export function RailFrame({ width, showEnd, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const scroll = useRef<ScrollView>(null);
  const [frame, measureFrame] = useMeasured();
  const [content, measureContent] = useMeasured();
  const [atEnd, setAtEnd] = useState(false);
  const overflows = frame !== null && content !== null && content.height > frame.height - bottom;
  useEffect(
    () => void (showEnd && overflows && scroll.current?.scrollToEnd({ animated: false })),
    [showEnd, overflows],
  );

  return (
    <View onLayout={measureFrame} style={[styles.rail, { width, paddingBottom: bottom }]}>
      <ScrollView
        ref={scroll}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
          setAtEnd(contentOffset.y + layoutMeasurement.height > contentSize.height - 8)
        }
      >
        <View onLayout={measureContent}>{children}</View>
      </ScrollView>
      {overflows && (
        <Tappable
          aria-label={t(atEnd ? 'workspace.scrollUp' : 'workspace.scrollDown')}
          onPress={() => (atEnd ? scroll.current?.scrollTo({ y: 0 }) : scroll.current?.scrollToEnd())}
          style={styles.more}
        >
          <Icon name={atEnd ? 'chevron-double-up' : 'chevron-double-down'} color={colors.blue} />
        </Tappable>
      )}
    </View>
  );
}
