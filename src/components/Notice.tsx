import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { TONE_COLORS, type Tone } from './tones';

interface NoticeProps {
  title: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  title,
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { container, content } = TONE_COLORS[tone];
  useAnnouncement(title);

  return (
    <View style={[styles.notice, { backgroundColor: colors[container] }]}>
      <Icon name={icon} size={22} color={content} />
      <View style={styles.content}>
        <View accessible role="alert">
          <Text variant="label">{title}</Text>
          <Text variant="caption">{message}</Text>
        </View>
        {action && <TextButton {...action} color={content} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.md },
});
