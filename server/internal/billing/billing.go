// Package billing verifies purchases with the stores and records them. The quota
// package derives entitlements from those records.
package billing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"dohray/server/internal/apierror"
	"dohray/server/internal/choir"
	"dohray/server/internal/database"
	"dohray/server/internal/event"
	"dohray/server/internal/quota"
)

// The stores' names.
const (
	Apple  = "apple"
	Google = "google"
)

const (
	kindSubscription = "sub"
	kindSong         = "song"

	storeTimeout = 20 * time.Second
)

var errClaimed = apierror.New(apierror.PurchaseClaimed, "the purchase belongs to another account")

// Receipt is a claim to have bought a product.
type Receipt struct {
	Store     string `json:"store"`
	ProductID string `json:"productId"`
	StoreTxID string `json:"storeTxId"`
}

// Transaction is a store's current record of a purchase.
type Transaction struct {
	// ID stays the same across a subscription's renewals.
	ID        string
	ProductID string
	// BuyerID is the account id that the app gave to the store, if any.
	BuyerID     string
	PurchasedAt time.Time
	// ExpiresAt is zero for a song.
	ExpiresAt time.Time
	Revoked   bool
	// ReplacedID is the subscription that this one supersedes, if any.
	ReplacedID string
	// Acknowledge, if not nil, must be called after the product has been granted.
	Acknowledge func(ctx context.Context) error
}

// Store reads transactions. Its errors have the codes PurchaseInvalid,
// PurchasePending and StoreUnavailable.
type Store interface {
	FetchTransaction(ctx context.Context, productID, storeTxID string) (Transaction, error)
}

type purchase struct {
	ID          uuid.UUID
	UserID      uuid.NullUUID
	Store       string
	StoreTxID   string
	ProductID   string
	Kind        string
	PurchasedAt time.Time
	ExpiresAt   *time.Time
	Revoked     bool
	NextCheckAt *time.Time
}

// Service records purchases.
type Service struct {
	DB     *database.DB
	Events *event.Bus
	Choirs *choir.Service
	// Stores holds the stores that have credentials, by name.
	Stores map[string]Store
	Now    func() time.Time
}

// GrantPurchase verifies the receipt with its store and grants it to the user.
// Each transaction is granted once, to one user.
func (s *Service) GrantPurchase(ctx context.Context, userID uuid.UUID, receipt Receipt) error {
	transaction, err := s.fetchTransaction(ctx, receipt)
	if err != nil {
		return err
	}
	if err := s.checkBuyer(ctx, userID, transaction); err != nil {
		return err
	}
	err = s.DB.Transact(ctx, func(ctx context.Context) error {
		if err := s.claimPurchase(ctx, userID, receipt.Store, transaction); err != nil {
			return err
		}
		return s.applyTransaction(ctx, receipt.Store, transaction)
	})
	if err != nil {
		return err
	}
	return acknowledgeTransaction(context.WithoutCancel(ctx), transaction)
}

func acknowledgeTransaction(ctx context.Context, transaction Transaction) error {
	if transaction.Acknowledge == nil {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	if err := transaction.Acknowledge(ctx); err != nil {
		return apierror.Wrap(apierror.StoreUnavailable, "the purchase is granted but not acknowledged; send it again", err)
	}
	return nil
}

func (s *Service) fetchTransaction(ctx context.Context, receipt Receipt) (Transaction, error) {
	store, isConfigured := s.Stores[receipt.Store]
	if !isConfigured {
		return Transaction{}, apierror.New(apierror.StoreUnavailable, "the server has no credentials for store %q", receipt.Store)
	}
	ctx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	transaction, err := store.FetchTransaction(ctx, receipt.ProductID, receipt.StoreTxID)
	// A subscription may have moved to the other plan since the receipt was issued.
	if err == nil && getKind(transaction.ProductID) != getKind(receipt.ProductID) {
		return Transaction{}, apierror.New(apierror.PurchaseInvalid, "the transaction is not for product %q", receipt.ProductID)
	}
	return transaction, err
}

// checkBuyer refuses a transaction that was made for another existing account.
func (s *Service) checkBuyer(ctx context.Context, userID uuid.UUID, transaction Transaction) error {
	buyerID, _ := uuid.Parse(transaction.BuyerID) // An absent or malformed id matches no user.
	var otherBuyerCount int64
	err := s.DB.Query(ctx).Table("users").
		Where("id = ? AND id <> ? AND deletion_requested_at IS NULL", buyerID, userID).Count(&otherBuyerCount).Error
	if err == nil && otherBuyerCount > 0 {
		return errClaimed
	}
	return err
}

// claimPurchase makes the user the purchase's owner. A deleted account's
// subscription can be claimed again, but not its songs.
func (s *Service) claimPurchase(ctx context.Context, userID uuid.UUID, store string, transaction Transaction) error {
	claim := s.DB.Query(ctx).Exec(`
		INSERT INTO purchases (id, user_id, store, store_tx_id, product_id, kind, purchased_at, revoked)
		VALUES (?, ?, ?, ?, ?, ?, ?, false)
		ON CONFLICT (store, store_tx_id) DO UPDATE SET user_id = excluded.user_id
		WHERE purchases.user_id = excluded.user_id OR (purchases.user_id IS NULL AND purchases.kind = 'sub')`,
		uuid.New(), userID, store, transaction.ID, transaction.ProductID, getKind(transaction.ProductID), transaction.PurchasedAt)
	if claim.Error == nil && claim.RowsAffected == 0 {
		return errClaimed
	}
	return claim.Error
}

// applyTransaction copies the store's state to the purchase, if it is recorded.
func (s *Service) applyTransaction(ctx context.Context, store string, transaction Transaction) error {
	values := map[string]any{"product_id": transaction.ProductID}
	// Only Apple reverses refunds. Google can still report a voided or replaced
	// purchase as valid.
	if transaction.Revoked || store == Apple {
		values["revoked"] = transaction.Revoked
	}
	if getKind(transaction.ProductID) == kindSubscription {
		values["expires_at"] = transaction.ExpiresAt
		values["next_check_at"] = getNextCheckTime(transaction.ExpiresAt, s.Now())
	}
	if err := s.updatePurchases(ctx, store, []string{transaction.ID}, values); err != nil || transaction.ReplacedID == "" {
		return err
	}
	return s.revokePurchases(ctx, store, transaction.ReplacedID)
}

func (s *Service) revokePurchases(ctx context.Context, store string, transactionIDs ...string) error {
	return s.updatePurchases(ctx, store, transactionIDs, map[string]any{"revoked": true, "next_check_at": nil})
}

func (s *Service) updatePurchases(ctx context.Context, store string, transactionIDs []string, values map[string]any) error {
	var updated []purchase
	err := s.DB.Query(ctx).Model(&updated).Clauses(clause.Returning{}).
		Where("store = ? AND store_tx_id IN ?", store, transactionIDs).Updates(values).Error
	if err != nil {
		return fmt.Errorf("update purchases: %w", err)
	}
	for _, row := range updated {
		if err := s.Choirs.SyncPlan(ctx, row.UserID.UUID); err != nil {
			return err
		}
		s.Events.Publish(ctx, event.Event{Type: event.Account}, row.UserID.UUID)
	}
	return nil
}

// getKind returns "" for a product that is not ours.
func getKind(productID string) string {
	switch productID {
	case quota.ProductPro, quota.ProductChoir:
		return kindSubscription
	case quota.ProductSong:
		return kindSong
	default:
		return ""
	}
}
