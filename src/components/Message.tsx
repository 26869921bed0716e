import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/themes';
import { spacing } from '@/theme/tokens';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface MessageProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  body: string;
  children?: ReactNode;
}

/** The centred icon, title and explanation of a screen that has one thing to say. */
export function Message({ icon, iconColor, title, body, children }: MessageProps): ReactNode {
  return (
    <View style={styles.message}>
      <IconTile icon={icon} color={iconColor} isLarge />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {body}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: 10, paddingHorizontal: spacing.lg },
});
