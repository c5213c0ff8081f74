import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/hooks/store';
import type { Product } from '@/services/Billing';
import { loadProducts } from '@/store/billing/storeRequests';

type Products = 'loading' | 'unavailable' | Product[];

/** Queries on each mount, since prices and trial eligibility change. */
export function useProducts(): {
  products: Products;
  reloadProducts: () => void;
} {
  const dispatch = useAppDispatch();
  const [products, setProducts] = useState<Products>('loading');

  useEffect(() => {
    if (products === 'loading') {
      dispatch(
        loadProducts((result) =>
          // The first success stays, whichever attempt it belongs to.
          setProducts((current) => (Array.isArray(current) ? current : result)),
        ),
      );
    }
  }, [dispatch, products]);

  return { products, reloadProducts: () => setProducts('loading') };
}
