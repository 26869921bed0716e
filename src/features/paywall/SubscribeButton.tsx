import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { PLAN_CONTENT } from '@/components/content/plans';
import type { BillingActions } from '@/hooks/useBillingActions';
import type { Product } from '@/services/billing/billing';

interface SubscribeButtonProps {
  /** Undefined while the products load. */
  product: Product | undefined;
  actions: BillingActions;
}

function getLabel(product: Product | undefined, isPurchasing: boolean): string {
  if (isPurchasing) return 'Waiting for the store…';
  if (!product) return 'Loading prices…';
  return `Subscribe for ${product.displayPrice} ${PLAN_CONTENT[product.productId].priceSuffix}`;
}

export function SubscribeButton({ product, actions }: SubscribeButtonProps): ReactNode {
  return (
    <Button
      label={getLabel(product, actions.isPurchasing)}
      isBusy={!product || actions.isPurchasing}
      isDisabled={actions.isRestoring}
      onPress={() => product && actions.purchaseProduct(product.productId)}
    />
  );
}
