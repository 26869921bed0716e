import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { StorageNotices } from './StorageNotices';

interface ScreenProps extends Pick<ScreenFrameProps, 'isImmersive'>, ScreenBodyProps {
  /** Stays at the top: a ScreenHeader or a TabHeader. */
  header?: ReactNode;
  /** In a tab, the tab bar covers the bottom inset. */
  isTab?: boolean;
}

/** The standard screen: a header, scrolling content that avoids the keyboard, and a footer. */
export function Screen({
  isImmersive,
  isTab,
  header,
  children,
  ...bodyProps
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <ScreenFrame isImmersive={isImmersive} hasBottomInset={false}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        <ScreenBody {...bodyProps} bottomInset={isTab ? 0 : insets.bottom}>
          <StorageNotices />
          {children}
        </ScreenBody>
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
