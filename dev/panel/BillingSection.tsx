import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';

import { BILLING_MODES, type BillingMode, type FakeBilling } from '../billing.fake';

export function BillingSection({ billing }: { billing: FakeBilling }): ReactNode {
  const [selectedMode, setSelectedMode] = useState(billing.getMode);

  function selectMode(mode: BillingMode): void {
    billing.setMode(mode);
    setSelectedMode(mode);
  }

  function activateSubscription(): void {
    billing.activateSubscription();
    billing.notifyPurchaseListeners();
  }

  function expireSubscription(): void {
    billing.expireSubscription();
    billing.notifyPurchaseListeners();
  }

  const actions = [
    { label: 'Activate subscription', onPress: activateSubscription },
    { label: 'Expire subscription', onPress: expireSubscription },
    { label: 'Approve pending purchase', onPress: billing.approvePendingPurchase },
  ];

  return (
    <Section title="Fake store">
      <ChipGroup accessibilityLabel="Billing mode">
        {BILLING_MODES.map((mode) => (
          <Chip
            key={mode}
            label={mode}
            isSelected={mode === selectedMode}
            onPress={() => selectMode(mode)}
          />
        ))}
      </ChipGroup>
      {actions.map((action) => (
        <Button key={action.label} {...action} variant="secondary" isCompact />
      ))}
      <Text variant="caption" color="textSecondary">
        Payment sheets shown: {billing.requestedProductIds.length}. Subscription pages opened:{' '}
        {billing.managedProductIds.length}.
      </Text>
    </Section>
  );
}
