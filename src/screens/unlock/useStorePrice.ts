import { useCallback, useEffect, useState } from 'react';
import type { PriceResult } from '../../services/BillingService';
import { useServices } from '../../services/Services';

type Price = PriceResult | { status: 'loading' };

export function useStorePrice(): { price: Price; loadPrice(): void } {
  const { billing } = useServices();
  const [price, setPrice] = useState<Price>({ status: 'loading' });
  const loadPrice = useCallback(() => {
    setPrice({ status: 'loading' });
    billing.getPrice().then(setPrice);
  }, [billing]);

  useEffect(loadPrice, [loadPrice]);
  return { price, loadPrice };
}
