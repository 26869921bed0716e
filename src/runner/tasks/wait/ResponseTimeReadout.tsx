import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { Text } from '@/components/Text';
import { useTheme } from '@/theme/ThemeContext';
import { textStyles } from '@/theme/typography';

// Unlike a Text, a TextInput takes its content as a native prop, which needs no React render.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface ResponseTimeReadoutProps {
  responseMs: SharedValue<number>;
  opacity: SharedValue<number>;
}

export function ResponseTimeReadout({ responseMs, opacity }: ResponseTimeReadoutProps): ReactNode {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const animatedProps = useAnimatedProps(() => {
    const text = `${responseMs.get()}`;
    return { text, defaultValue: text };
  });

  return (
    <Animated.View aria-hidden style={[styles.readout, animatedStyle]}>
      <AnimatedTextInput
        readOnly
        allowFontScaling={false}
        animatedProps={animatedProps}
        style={[textStyles.display, styles.value, { color: colors.text }]}
      />
      <Text variant="badge" color="responseControl" allowFontScaling={false}>
        ms
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  readout: { position: 'absolute', alignItems: 'center' },
  value: { width: 96, padding: 0, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
