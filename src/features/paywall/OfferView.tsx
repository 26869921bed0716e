import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { BillingNotice } from '@/components/subscription/BillingNotice';
import { TextButton } from '@/components/TextButton';
import type { ProductId } from '@/domain/entitlement';
import type { BillingActions } from '@/hooks/useBillingActions';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme/tokens';

import { BenefitList } from './BenefitList';
import { PaywallHero } from './PaywallHero';
import { PlanOption } from './PlanOption';
import { PlanSkeleton } from './PlanSkeleton';
import { RenewalTerms } from './RenewalTerms';
import { SubscribeButton } from './SubscribeButton';
import { useProducts } from './useProducts';

/** Below this window height the plans precede the benefits, so that they need no scrolling. */
const MIN_FULL_LAYOUT_HEIGHT = 660;

export function OfferView({ actions }: { actions: BillingActions }): ReactNode {
  const isLargeText = useIsLargeText();
  const isShortScreen = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
  const { status, products, reloadProducts } = useProducts();
  const [selectedProductId, setSelectedProductId] = useState<ProductId | null>(null);
  const selectedProduct =
    products.find((product) => product.productId === selectedProductId) ?? products[0];
  const isBusy = actions.isPurchasing || actions.isRestoring;
  const canReload = status === 'failed' || status === 'empty';

  const restoreButton = (
    <TextButton
      label={actions.isRestoring ? 'Restoring…' : 'Restore purchases'}
      isDisabled={isBusy}
      onPress={actions.restorePurchases}
      style={styles.restoreButton}
    />
  );

  return (
    <Screen
      isImmersive
      isCentered
      contentStyle={styles.content}
      header={<ScreenHeader action="close" trailing={!isLargeText && restoreButton} />}
      footer={
        <>
          <BillingNotice outcome={actions.outcome} />
          {canReload ? (
            <Button label="Try again" onPress={reloadProducts} />
          ) : (
            <SubscribeButton product={selectedProduct} actions={actions} />
          )}
          {isLargeText && restoreButton}
          <RenewalTerms />
        </>
      }
    >
      <PaywallHero
        title="Fovea Pro"
        subtitle="Tests, results and history are always free."
        maxCompanionSize={156}
      />
      {!isShortScreen && <BenefitList />}
      {status === 'loading' && <PlanSkeleton />}
      {status === 'failed' && actions.outcome !== 'restoreFailed' && (
        <Notice
          icon="cloud-offline-outline"
          title="Can’t reach the store"
          message="Check your connection, and that purchases are allowed on this phone."
        />
      )}
      {status === 'empty' && (
        <Notice
          icon="storefront-outline"
          title="No plans available"
          message="The store isn’t offering Fovea Pro to this account right now."
        />
      )}
      {status === 'loaded' && (
        <View role="radiogroup" aria-label="Plan" style={styles.plans}>
          {products.map((product) => (
            <PlanOption
              key={product.productId}
              product={product}
              isSelected={product === selectedProduct}
              isDisabled={isBusy}
              onPress={() => setSelectedProductId(product.productId)}
            />
          ))}
        </View>
      )}
      {isShortScreen && <BenefitList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: 0 },
  restoreButton: { alignSelf: 'center' },
  plans: { gap: spacing.md },
});
