import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { spacing } from '@/theme/tokens';

import { Divider } from './Divider';

/** Hidden content of this height or less is only padding. */
const MAX_PADDING_HEIGHT = spacing.lg;

interface ScrollMetrics {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
}

/** A ScrollView that draws a divider at each edge beyond which content is hidden. */
export function ScrollArea({
  hasBottomDivider,
  children,
}: PropsWithChildren<{ hasBottomDivider: boolean }>): ReactNode {
  const metricsRef = useRef<ScrollMetrics>({ offset: 0, viewportHeight: 0, contentHeight: 0 });
  const isClippedAbove = useSharedValue(false);
  const isClippedBelow = useSharedValue(false);
  const topStyle = useAnimatedStyle(() => ({ opacity: isClippedAbove.get() ? 1 : 0 }));
  const bottomStyle = useAnimatedStyle(() => ({ opacity: isClippedBelow.get() ? 1 : 0 }));

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metricsRef.current;
    isClippedAbove.set(offset > 0);
    isClippedBelow.set(contentHeight - viewportHeight - offset > MAX_PADDING_HEIGHT);
  }

  return (
    <View style={styles.area}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
        onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
      >
        {children}
      </ScrollView>
      <Animated.View style={[styles.divider, styles.top, topStyle]}>
        <Divider />
      </Animated.View>
      {hasBottomDivider && (
        <Animated.View style={[styles.divider, styles.bottom, bottomStyle]}>
          <Divider />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { flexGrow: 1 },
  divider: { position: 'absolute', left: 0, right: 0 },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
