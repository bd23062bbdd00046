package standin

import (
	"context"
	"strings"
	"time"

	"dohray/server/internal/apierror"
	"dohray/server/internal/billing"
	"dohray/server/internal/quota"
)

// SubscriptionPeriod is how long a subscription from Store lasts.
const SubscriptionPeriod = 30 * 24 * time.Hour

var refusalsByPrefix = map[string]apierror.Code{
	"pending":     apierror.PurchasePending,
	"invalid":     apierror.PurchaseInvalid,
	"unavailable": apierror.StoreUnavailable,
}

// Store is a billing.Store that confirms every transaction, except those whose id
// starts with "pending-", "invalid-" or "unavailable-".
type Store struct{}

// FetchTransaction implements billing.Store.
func (Store) FetchTransaction(_ context.Context, productID, storeTxID string) (billing.Transaction, error) {
	prefix, _, _ := strings.Cut(storeTxID, "-")
	if code, isRefused := refusalsByPrefix[prefix]; isRefused {
		return billing.Transaction{}, apierror.New(code, "the stand-in store refuses storeTxId %q", storeTxID)
	}
	transaction := billing.Transaction{ID: storeTxID, ProductID: productID, PurchasedAt: time.Now()}
	if productID != quota.ProductSong {
		transaction.ExpiresAt = time.Now().Add(SubscriptionPeriod)
	}
	return transaction, nil
}
