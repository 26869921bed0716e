import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { ChipGroup } from '@/components/ChipGroup';
import { AMBIENCE_FAILURE_MESSAGE } from '@/components/content/focus';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { AMBIENCES, type Ambience } from '@/domain/focus/records';
import { useFocusStore } from '@/state/StoresContext';

import { AmbienceOption } from './AmbienceOption';

interface AmbiencePickerProps {
  selectedAmbience: Ambience;
  onSelect: (ambience: Ambience) => void;
}

/** Previews each pressed option. Leaving the screen stops the preview. */
export function AmbiencePicker({ selectedAmbience, onSelect }: AmbiencePickerProps): ReactNode {
  const previewAmbience = useFocusStore((state) => state.previewAmbience);
  const hasPreviewFailed = useFocusStore((state) => state.ambienceStatus === 'failed');

  useFocusEffect(useCallback(() => () => previewAmbience('none'), [previewAmbience]));

  function selectAmbience(ambience: Ambience): void {
    onSelect(ambience);
    previewAmbience(ambience);
  }

  return (
    <Section title="Ambience">
      <ChipGroup accessibilityLabel="Ambience">
        {AMBIENCES.map((ambience) => (
          <AmbienceOption
            key={ambience}
            ambience={ambience}
            isSelected={ambience === selectedAmbience}
            onPress={() => selectAmbience(ambience)}
          />
        ))}
      </ChipGroup>
      {hasPreviewFailed && (
        <Text role="alert" variant="caption" color="warning">
          {AMBIENCE_FAILURE_MESSAGE}
        </Text>
      )}
    </Section>
  );
}
