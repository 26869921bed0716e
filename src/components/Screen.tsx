import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { StorageNotices } from './StorageNotices';

interface ScreenProps extends ScreenFrameProps, ScreenBodyProps {
  /** Stays at the top: a ScreenHeader or a TabHeader. */
  header?: ReactNode;
}

/** The standard screen: a header, scrolling content that avoids the keyboard, and a footer. */
export function Screen({
  isImmersive,
  isTab,
  header,
  children,
  ...bodyProps
}: ScreenProps): ReactNode {
  return (
    <ScreenFrame isImmersive={isImmersive} isTab={isTab}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        <ScreenBody {...bodyProps}>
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
