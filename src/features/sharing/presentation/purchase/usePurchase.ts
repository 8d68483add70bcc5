import { useEffect, useState } from 'react';

import { type Action, useAction } from '@/components/hooks/useAction';
import { useDialogs } from '@/components/hooks/useDialogs';
import { t } from '@/infrastructure/localization/translate';
import type { Product, PurchaseState } from '@/infrastructure/services/sharingServices';
import { useServices } from '@/infrastructure/services/useServices';

type ProductResult = Product | 'loading' | 'failed';

interface Purchase {
  state: PurchaseState;
  product: ProductResult;
  reloadProduct: () => void;
  buy: Action<[]>;
  restore: Action<[]>;
}

/** Loads the product and follows the purchase's state while it is mounted. */
export function usePurchase(): Purchase {
  const { purchase } = useServices();
  const { showMessage } = useDialogs();
  const [state, setState] = useState<PurchaseState>('none');
  const [product, setProduct] = useState<ProductResult>('loading');

  useEffect(() => {
    void purchase.getState().then(setState);
    return purchase.subscribe(setState);
  }, [purchase]);

  useEffect(() => {
    if (product === 'loading') purchase.getProduct().then(setProduct, () => setProduct('failed'));
  }, [purchase, product]);

  const buy = useAction(
    async () => setState(await purchase.purchase()),
    () => t('sharing.paywall.purchaseFailed'),
  );

  const restore = useAction(
    async () => {
      const restoredState = await purchase.restore();
      setState(restoredState);
      if (restoredState === 'owned') return;
      void showMessage(t('sharing.paywall.notFound.title'), t('sharing.paywall.notFound.message'));
    },
    () => t('sharing.paywall.unreachable.message'),
  );

  return { state, product, reloadProduct: () => setProduct('loading'), buy, restore };
}
