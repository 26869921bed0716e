import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { ThemeContext, useTheme } from '@/theme/ThemeContext';
import { heroTheme } from '@/theme/themes';
import { applyOpacity, radii, spacing } from '@/theme/tokens';

import type { Post } from './posts';

export const POST_PADDING = 14;

interface PostCardProps {
  post: Post;
  /** Uses smaller text, for a short row. */
  isCompact: boolean;
  /** Drawn over the card. */
  children?: ReactNode;
}

/** Fills the height of its parent. */
export function PostCard({ post, isCompact, children }: PostCardProps): ReactNode {
  const theme = useTheme();
  const { name, text, icon, gradient } = post;
  const backgroundColor = applyOpacity(theme.colors.primary, 0.16);

  return (
    <View style={[styles.card, { backgroundColor }]}>
      {gradient && (
        <LinearGradient
          colors={gradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ThemeContext value={gradient ? heroTheme : theme}>
        <View style={styles.text}>
          <Text
            variant={gradient ? 'overline' : 'caption'}
            color={gradient ? 'text' : 'textSecondary'}
            allowFontScaling={false}
          >
            {name}
          </Text>
          <Text
            variant="button"
            numberOfLines={2}
            allowFontScaling={false}
            style={isCompact ? styles.compactTitle : styles.title}
          >
            {text}
          </Text>
        </View>
        <IconTile icon={icon} color="text" />
      </ThemeContext>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: POST_PADDING,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  text: { flex: 1 },
  title: { fontSize: 17 },
  compactTitle: { fontSize: 15, lineHeight: 19 },
});
