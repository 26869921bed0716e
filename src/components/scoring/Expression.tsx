import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { fontFamilies } from '@/theme/typography';

const OPERATOR_PATTERN = /([+−×÷])/;

/** Enlarges the operators of `text`, because a small ÷ looks like + in Manrope. Nest it in a Text. */
export function Expression({ text }: { text: string }): ReactNode {
  return text.split(OPERATOR_PATTERN).map((token, index) => (
    <NativeText key={index} style={OPERATOR_PATTERN.test(token) && styles.operator}>
      {token}
    </NativeText>
  ));
}

const styles = StyleSheet.create({
  operator: { fontFamily: fontFamilies.medium, fontSize: 18 },
});
