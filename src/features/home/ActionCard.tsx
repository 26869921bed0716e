import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';

interface ActionCardProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  actionLabel: string;
  actionVariant: 'primary' | 'secondary';
  onPress: () => void;
}

/** A card that starts something. All of it is pressable; screen readers get only its button. */
export function ActionCard({
  actionLabel,
  actionVariant,
  onPress,
  ...rowProps
}: ActionCardProps): ReactNode {
  return (
    <Touchable role="none" accessible={false} tabIndex={-1} onPress={() => onPress()}>
      <ListCard>
        <ListRow
          {...rowProps}
          trailing={
            <Button
              isCompact
              label={actionLabel}
              accessibilityLabel={`${actionLabel} ${rowProps.title.toLowerCase()}`}
              variant={actionVariant}
              onPress={onPress}
            />
          }
        />
      </ListCard>
    </Touchable>
  );
}
