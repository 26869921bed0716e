import { useEffect, useState } from 'react';

import type { Product } from '@/services/billing/billing';
import { useEntitlementStore } from '@/state/StoresContext';

interface ProductsState {
  status: 'loading' | 'loaded' | 'empty' | 'failed';
  products: readonly Product[];
}

const LOADING_STATE: ProductsState = { status: 'loading', products: [] };

/** Fetches the products on each mount, because prices depend on the current store account. */
export function useProducts(): ProductsState & { reloadProducts: () => void } {
  const fetchProducts = useEntitlementStore((state) => state.fetchProducts);
  const [state, setState] = useState(LOADING_STATE);

  useEffect(() => {
    if (state.status !== 'loading') return;
    fetchProducts().then(
      (products) => setState({ status: products.length > 0 ? 'loaded' : 'empty', products }),
      () => setState({ status: 'failed', products: [] }),
    );
  }, [fetchProducts, state.status]);

  return { ...state, reloadProducts: () => setState(LOADING_STATE) };
}
