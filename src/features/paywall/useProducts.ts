import { useCallback, useEffect, useState } from 'react';
import type { Product } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';

interface StoreProducts {
  /** Undefined while loading. */
  products?: Product[];
  loadProducts: () => void;
}

export function useProducts(): StoreProducts {
  const { billing } = useServices();
  const [products, setProducts] = useState<Product[]>();
  const loadProducts = useCallback(() => {
    setProducts(undefined);
    void billing.products().then(setProducts);
  }, [billing]);
  useEffect(loadProducts, [loadProducts]);
  return { products, loadProducts };
}
