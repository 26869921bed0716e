import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

const LINKS = [
  { label: 'Terms', href: '/terms' },
  { label: 'Privacy', href: '/privacy' },
] as const;

/** The disclosure that both stores require beside a subscription's price. */
export function RenewalTerms(): ReactNode {
  return (
    <View style={styles.terms}>
      <Text variant="caption" color="textSecondary" align="center" style={styles.statement}>
        Renews automatically. Cancel any time in your store account.
      </Text>
      <View style={styles.links}>
        {LINKS.map(({ label, href }) => (
          <Touchable
            key={href}
            role="link"
            onPress={() => router.navigate(href)}
            style={styles.link}
          >
            <Text variant="caption" color="textSecondary" style={styles.linkLabel}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets extend into the footer's padding.
  terms: { marginBottom: -spacing.md },
  statement: { fontSize: 12, lineHeight: 16 },
  links: { flexDirection: 'row', justifyContent: 'center' },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
  linkLabel: { textDecorationLine: 'underline' },
});
