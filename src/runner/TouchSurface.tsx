import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import type { Point } from '@/core/math';
import type { TouchSample } from '@/domain/tasks/recording';

interface TouchSurfaceProps {
  /** Called for each finger that lands, also while another is down. */
  onTouchDown: (touch: TouchSample) => void;
  /** Called when the last finger lifts, or when the system takes the touch. */
  onRelease?: (touch: TouchSample) => void;
  children: ReactNode;
}

/**
 * Fills the task's area and reports touches with their native timestamps, which Gesture Handler
 * does not expose. It must stay outside any GestureDetector or ScrollView.
 */
export function TouchSurface({ onTouchDown, onRelease, children }: TouchSurfaceProps): ReactNode {
  const pageOriginRef = useRef<Point>({ x: 0, y: 0 });

  // Only the location of the first finger is always relative to this view.
  function storePageOrigin({ nativeEvent }: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = nativeEvent;
    pageOriginRef.current = { x: pageX - locationX, y: pageY - locationY };
  }

  function toTouchSample({ nativeEvent }: GestureResponderEvent): TouchSample {
    const { timestamp, pageX, pageY } = nativeEvent;
    return { timestamp, x: pageX - pageOriginRef.current.x, y: pageY - pageOriginRef.current.y };
  }

  function reportTouchDown(event: GestureResponderEvent): void {
    const touch = toTouchSample(event);
    // While one finger is down, the responder also receives fingers that land on the header.
    if (touch.y >= 0) onTouchDown(touch);
  }

  function reportRelease(event: GestureResponderEvent): void {
    onRelease?.(toTouchSample(event));
  }

  return (
    <View
      testID="touch-surface"
      style={styles.surface}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={storePageOrigin}
      onResponderStart={reportTouchDown}
      onResponderRelease={reportRelease}
      onResponderTerminate={reportRelease}
    >
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
