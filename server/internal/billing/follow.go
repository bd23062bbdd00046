package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"dohray/server/internal/apierror"
)

const (
	refreshBatchSize = 100
	minCheckInterval = time.Minute
	maxCheckInterval = 24 * time.Hour
	failedCheckDelay = 10 * time.Minute
	// recoveryPeriod is how long the stores keep trying a failed renewal.
	recoveryPeriod = 60 * 24 * time.Hour
)

// notifyingStore is a Store that sends signed notifications.
type notifyingStore interface {
	// ReadNotification returns the zero Receipt if no transaction is concerned.
	ReadNotification(signedPayload string) (Receipt, error)
}

// refundListingStore is a Store that must be polled for refunded songs.
type refundListingStore interface {
	ListRefundedIDs(ctx context.Context) ([]string, error)
}

// getNextCheckTime checks a subscription daily, at its expiry, and then at
// doubling intervals.
func getNextCheckTime(expiresAt, now time.Time) time.Time {
	return now.Add(min(max(expiresAt.Sub(now).Abs(), minCheckInterval), maxCheckInterval))
}

// RefreshSubscriptions asks the stores about the subscriptions that are due.
func (s *Service) RefreshSubscriptions(ctx context.Context) error {
	now := s.Now()
	// Postponing the next check claims the rows among workers, and spaces out retries.
	var due []Receipt
	err := s.DB.Query(ctx).Raw(`
		UPDATE purchases SET next_check_at = ? WHERE id IN (
			SELECT id FROM purchases WHERE next_check_at <= ? AND expires_at > ? AND user_id IS NOT NULL
			ORDER BY next_check_at LIMIT ? FOR UPDATE SKIP LOCKED
		) RETURNING store, product_id, store_tx_id`,
		now.Add(failedCheckDelay), now, now.Add(-recoveryPeriod), refreshBatchSize).Scan(&due).Error
	if err != nil {
		return fmt.Errorf("find due subscriptions: %w", err)
	}
	for _, receipt := range due {
		err = errors.Join(err, s.refreshPurchase(ctx, receipt))
	}
	return err
}

// ReceiveNotification refreshes the purchase that a store's notification names.
// Only the store's current state is applied, so repetition and order do not matter.
func (s *Service) ReceiveNotification(ctx context.Context, storeName, signedPayload string) error {
	store, isConfigured := s.Stores[storeName].(notifyingStore)
	if !isConfigured {
		return apierror.New(apierror.StoreUnavailable, "the server takes no notifications from store %q", storeName)
	}
	receipt, err := store.ReadNotification(signedPayload)
	if err != nil || receipt == (Receipt{}) {
		return err
	}
	return s.refreshPurchase(ctx, receipt)
}

// RevokeRefundedSongs polls the stores that do not send notifications.
func (s *Service) RevokeRefundedSongs(ctx context.Context) error {
	for name, store := range s.Stores {
		lister, mustPoll := store.(refundListingStore)
		if !mustPoll {
			continue
		}
		transactionIDs, err := lister.ListRefundedIDs(ctx)
		if err != nil {
			return err
		}
		if err := s.revokePurchases(ctx, name, transactionIDs...); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) refreshPurchase(ctx context.Context, receipt Receipt) error {
	transaction, err := s.fetchTransaction(ctx, receipt)
	if err != nil {
		return err
	}
	if err := s.applyTransaction(ctx, receipt.Store, transaction); err != nil {
		return err
	}
	return acknowledgeTransaction(ctx, transaction)
}
