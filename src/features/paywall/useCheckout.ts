import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useRequest } from '../../api/useRequest';
import { useServices } from '../../services/ServicesContext';
import { PRODUCT_IDS, type Offer } from './offers';
import {
  buyProduct,
  restorePurchases,
  type PurchaseOutcome,
  type RestoreOutcome,
} from './purchaseActions';
import { deliverReceipts, type PurchaseDispatch } from './receiptDelivery';
import { selectUndeliveredReceipts } from './receiptsSlice';

export type CheckoutOutcome = PurchaseOutcome | RestoreOutcome;
type CheckoutStep = 'buy' | 'check' | 'restore';

export interface Checkout {
  /** The step in progress. */
  step?: CheckoutStep;
  /** How the latest step ended. */
  outcome?: CheckoutOutcome;
  /** Set while buying again could charge the user twice. */
  unsettledOutcome?: 'pending' | 'undelivered';
  errorMessage?: string;
  buyOffer(offer: Offer): void;
  /** Looks for a payment that has completed or become deliverable. */
  checkPayment(): void;
  restorePurchases(): void;
}

export function useCheckout(accountId: string, offers: Offer[]): Checkout {
  const dispatch = useDispatch<PurchaseDispatch>();
  const { billing, haptics } = useServices();
  const request = useRequest();
  const [step, setStep] = useState<CheckoutStep>();
  const [outcome, setOutcome] = useState<CheckoutOutcome>();
  const hasPaid = useSelector(selectUndeliveredReceipts).some(receipt =>
    offers.some(offer => PRODUCT_IDS[offer] === receipt.productId),
  );

  async function runStep(
    name: CheckoutStep,
    task: () => Promise<unknown>,
  ): Promise<void> {
    if (step === undefined) {
      setStep(name);
      await request.run(task);
      setStep(undefined);
    }
  }

  async function buyOffer(offer: Offer): Promise<void> {
    setOutcome(undefined);
    const result = await dispatch(
      buyProduct(billing, PRODUCT_IDS[offer], accountId),
    );
    if (result === 'delivered') {
      haptics.trigger('notificationSuccess');
    }
    // `hasPaid` reports an undelivered receipt, also when the paywall is opened again.
    setOutcome(result === 'undelivered' ? undefined : result);
  }

  const isUndelivered = hasPaid && step !== 'buy';
  const pendingOutcome = outcome === 'pending' ? outcome : undefined;
  return {
    step,
    outcome,
    unsettledOutcome: isUndelivered ? 'undelivered' : pendingOutcome,
    errorMessage: request.errorMessage,
    buyOffer: offer => runStep('buy', () => buyOffer(offer)),
    checkPayment: () =>
      runStep('check', () => dispatch(deliverReceipts(billing))),
    restorePurchases: () =>
      runStep('restore', () =>
        dispatch(restorePurchases(billing)).then(setOutcome),
      ),
  };
}
