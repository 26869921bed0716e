import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatFocusTime } from '@/components/content/focus';
import { Divider } from '@/components/Divider';
import { Notice } from '@/components/Notice';
import { useFocusStore } from '@/state/StoresContext';
import { ThemeContext, useTheme } from '@/theme/ThemeContext';
import { immersiveTheme } from '@/theme/themes';
import { spacing } from '@/theme/tokens';

import { TimeLeftBar } from './TimeLeftBar';

/** Sits above the tab bar: the time left in a running session, or the notice of a recovered one. */
export function TabBarAccessory({ isFocusTab }: { isFocusTab: boolean }): ReactNode {
  const appearanceTheme = useTheme();
  const theme = isFocusTab ? immersiveTheme : appearanceTheme;
  const activeFocus = useFocusStore((state) => state.activeFocus);
  const recoveredSession = useFocusStore((state) => state.recoveredSession);
  const acknowledgeRecoveredSession = useFocusStore((state) => state.acknowledgeRecoveredSession);

  return (
    <ThemeContext value={theme}>
      <View style={{ backgroundColor: theme.colors.background }}>
        {activeFocus && !isFocusTab && <TimeLeftBar activeFocus={activeFocus} />}
        {recoveredSession && <Divider />}
        {recoveredSession && (
          <View style={styles.notice}>
            <Notice
              tone="primary"
              icon="timer-outline"
              title={`${formatFocusTime(recoveredSession.result.actualSec)} of focus saved`}
              message="Fovea was closed during your session. You’ll find it in History."
              action={{ label: 'Got it', onPress: acknowledgeRecoveredSession }}
            />
          </View>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
