import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { ThemeContext } from '@/theme/ThemeContext';
import { darkTheme } from '@/theme/themes';

import type { DevServices } from '../devServices';
import { BillingSection } from './BillingSection';
import { NotificationSection } from './NotificationSection';
import { SCENARIO_NAMES } from '../scenarios/loadScenario';

interface DevPanelProps {
  services: DevServices;
  onSelectScenario: (scenarioName: string) => void;
}

export function DevPanel({ services, onSelectScenario }: DevPanelProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <ThemeContext value={darkTheme}>
      <Touchable aria-label="Open dev panel" onPress={() => setIsOpen(true)} style={styles.handle}>
        <View style={styles.grip} />
      </Touchable>
      {isOpen && (
        <Sheet title="Dev panel" onClose={() => setIsOpen(false)}>
          <Section title="Replace all data with a scenario">
            <ChipGroup accessibilityLabel="Scenario">
              {SCENARIO_NAMES.map((name) => (
                <Chip
                  key={name}
                  label={name}
                  isSelected={false}
                  onPress={() => onSelectScenario(name)}
                />
              ))}
            </ChipGroup>
          </Section>
          <BillingSection billing={services.billing} />
          <NotificationSection
            notifier={services.notifier}
            liveCountdown={services.liveCountdown}
          />
          <Button label="Close dev panel" variant="secondary" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  // Narrower than the screen margin, so that it covers no control.
  handle: { position: 'absolute', top: '42%', right: 0, width: 12, height: 56, padding: 4 },
  grip: { flex: 1, borderRadius: 2, backgroundColor: 'rgba(128, 128, 160, 0.5)' },
});
