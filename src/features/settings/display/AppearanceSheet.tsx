import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { APPEARANCES } from '@/domain/settings';
import { useSettingsStore } from '@/state/StoresContext';

import { APPEARANCE_OPTIONS } from './appearanceOptions';

export function AppearanceSheet({ onClose }: { onClose: () => void }): ReactNode {
  const selectedAppearance = useSettingsStore((state) => state.settings.appearance);
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  return (
    <Sheet title="Appearance" icon="contrast" onClose={onClose}>
      <Text color="textSecondary">
        System follows your phone. Timed tasks and focus sessions are always dark.
      </Text>
      <ChipGroup accessibilityLabel="Appearance">
        {APPEARANCES.map((appearance) => (
          <Chip
            key={appearance}
            {...APPEARANCE_OPTIONS[appearance]}
            isSelected={appearance === selectedAppearance}
            onPress={() => void updateSettings({ appearance })}
          />
        ))}
      </ChipGroup>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
