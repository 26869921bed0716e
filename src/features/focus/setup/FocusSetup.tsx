import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { playHaptic } from '@/components/haptics';
import { openPaywall } from '@/components/paywallNavigation';
import { TextField } from '@/components/TextField';
import {
  getTaskNameError,
  getTaskNameLength,
  MAX_TASK_NAME_LENGTH,
  type TaskNameError,
} from '@/domain/focus/taskName';
import { useProAccess } from '@/hooks/useProAccess';
import { useFocusStore } from '@/state/StoresContext';

import { openCountdown } from '../countdownNavigation';
import { AmbiencePicker } from './AmbiencePicker';
import { LengthPicker } from './LengthPicker';
import { PlannedClock } from './PlannedClock';
import { useFocusPlan } from './useFocusPlan';

const ERROR_MESSAGES: Record<TaskNameError, string> = {
  blank: 'Name the task you’ll focus on.',
  tooLong: `Shorten the name to ${MAX_TASK_NAME_LENGTH} characters or fewer.`,
};

export function FocusSetup(): ReactNode {
  const hasPro = useProAccess();
  const { plan, updatePlan, selectLength } = useFocusPlan(hasPro);
  const startFocus = useFocusStore((state) => state.startFocus);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const taskInput = useRef<TextInput>(null);
  const error = getTaskNameError(plan.taskName);
  // A blank name is the initial state, so it is reported only after Start.
  const isErrorVisible = error === 'tooLong' || (error === 'blank' && isSubmitted);

  function submitPlan(): void {
    switch (startFocus(plan)) {
      case 'invalidTaskName':
        setIsSubmitted(true);
        playHaptic('error');
        taskInput.current?.focus();
        return;
      case 'proRequired':
        openPaywall();
        return;
      case 'running':
        Keyboard.dismiss();
        playHaptic('tap');
        openCountdown();
    }
  }

  return (
    <>
      <PlannedClock plannedMin={plan.plannedMin} />
      <TextField
        ref={taskInput}
        label="One task"
        placeholder="What will you work on?"
        returnKeyType="done"
        clearButtonMode="while-editing"
        value={plan.taskName}
        onChangeText={(taskName) => updatePlan({ taskName })}
        suffix={`${getTaskNameLength(plan.taskName)}/${MAX_TASK_NAME_LENGTH}`}
        errorMessage={isErrorVisible ? ERROR_MESSAGES[error] : undefined}
      />
      <LengthPicker selectedMin={plan.plannedMin} hasPro={hasPro} onSelect={selectLength} />
      <AmbiencePicker
        selectedAmbience={plan.ambience}
        onSelect={(ambience) => updatePlan({ ambience })}
      />
      <Button label="Start focus" icon="play" onPress={submitPlan} style={styles.startButton} />
    </>
  );
}

const styles = StyleSheet.create({
  startButton: { marginTop: 10 },
});
