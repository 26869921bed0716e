import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import type { ActiveFocus } from '@/domain/focus/records';

import { openCountdown } from './countdownNavigation';
import { TaskCountdown } from './TaskCountdown';

/** Replaces the setup form during a session. It has no End, which a double tap on Start could hit. */
export function RunningFocusSummary({ activeFocus }: { activeFocus: ActiveFocus }): ReactNode {
  return (
    <>
      <View style={styles.countdown}>
        <TaskCountdown activeFocus={activeFocus} />
      </View>
      <Button label="Open session" icon="chevron-up" onPress={openCountdown} />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { flexGrow: 1, justifyContent: 'center' },
});
