import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { getMetricContent, METRICS, type Metric } from './metrics';

const SHEET_TITLE = 'Show on the chart';

interface MetricPickerProps {
  selectedMetric: Metric;
  onSelect: (metric: Metric) => void;
}

/** The title of the chart, which opens a sheet of the metrics. */
export function MetricPicker({ selectedMetric, onSelect }: MetricPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedName = getMetricContent(selectedMetric).name;

  function selectMetric(metric: Metric): void {
    setIsOpen(false);
    onSelect(metric);
  }

  return (
    <>
      <Touchable
        aria-label={`Change chart, showing ${selectedName}`}
        onPress={() => setIsOpen(true)}
        style={styles.trigger}
      >
        <Text variant="label" style={styles.triggerLabel}>
          {selectedName}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isOpen && (
        <Sheet title={SHEET_TITLE} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={SHEET_TITLE}>
            {METRICS.map((metric) => {
              const { name, icon, color } = getMetricContent(metric);
              const isSelected = metric === selectedMetric;
              return (
                <Touchable
                  key={metric}
                  role="radio"
                  aria-label={name}
                  aria-checked={isSelected}
                  onPress={() => selectMetric(metric)}
                >
                  <ListRow
                    leading={<IconTile icon={icon} color={color} />}
                    title={name}
                    accessory={isSelected && <Icon name="checkmark" size={22} color="primary" />}
                  />
                </Touchable>
              );
            })}
          </View>
          <Button label="Cancel" variant="secondary" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  trigger: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  triggerLabel: { flexShrink: 1 },
});
