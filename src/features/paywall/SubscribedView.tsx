import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { continueFromPaywall } from '@/components/paywallNavigation';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { BillingNotice } from '@/components/subscription/BillingNotice';
import { usePlanSummary } from '@/components/subscription/usePlanSummary';
import type { BillingActions } from '@/hooks/useBillingActions';
import type { BillingOutcome } from '@/state/entitlementStore';
import { spacing } from '@/theme/tokens';

import { BenefitList } from './BenefitList';
import { PaywallHero } from './PaywallHero';

function getTitle(outcome: BillingOutcome | null): string {
  if (outcome === 'purchased') return 'Welcome to Fovea\u00A0Pro';
  if (outcome === 'restored') return 'Subscription restored';
  return 'You have Fovea\u00A0Pro';
}

export function SubscribedView({ actions }: { actions: BillingActions }): ReactNode {
  const { destination } = useLocalSearchParams();
  const planSummary = usePlanSummary();
  const { outcome, openSubscriptionPage } = actions;

  return (
    <Screen
      isImmersive
      isCentered
      header={<ScreenHeader action="close" />}
      footer={
        <>
          {outcome === 'pageFailed' && <BillingNotice outcome={outcome} />}
          <Button label="Continue" onPress={() => continueFromPaywall(destination)} />
          <Button label="Manage subscription" variant="secondary" onPress={openSubscriptionPage} />
        </>
      }
    >
      <PaywallHero title={getTitle(outcome)} subtitle={planSummary} maxCompanionSize={220} />
      <Card style={styles.benefits}>
        <BenefitList />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  benefits: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
});
