import { useState, type ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useReduceMotion } from '@/hooks/ReduceMotionProvider';
import { useSettingsStore } from '@/state/StoresContext';

import { RowValue } from '../RowValue';
import { APPEARANCE_OPTIONS } from './appearanceOptions';
import { AppearanceSheet } from './AppearanceSheet';

export function DisplaySection(): ReactNode {
  const appearance = useSettingsStore((state) => state.settings.appearance);
  const reduceMotionStatus = useReduceMotion() ? 'On' : 'Off';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const appearanceLabel = APPEARANCE_OPTIONS[appearance].label;

  return (
    <Section title="Display">
      <ListCard>
        <ListRow
          title="Appearance"
          accessibilityLabel={`Appearance: ${appearanceLabel}`}
          leading={<Icon name="contrast" color="primary" />}
          trailing={<RowValue>{appearanceLabel}</RowValue>}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow
          title="Reduce Motion"
          leading={<Icon name="accessibility-outline" color="primary" />}
          trailing={<RowValue>{reduceMotionStatus} in system settings</RowValue>}
        />
      </ListCard>
      {isSheetOpen && <AppearanceSheet onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
