// Package playstore is a billing.Store for the Google Play Developer API.
package playstore

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"google.golang.org/api/androidpublisher/v3"
	"google.golang.org/api/googleapi"
	"google.golang.org/api/option"

	"dohray/server/internal/apierror"
	"dohray/server/internal/billing"
	"dohray/server/internal/googleauth"
	"dohray/server/internal/quota"
)

// Values of ProductPurchase.
const (
	purchaseStateCancelled = 1
	purchaseStatePending   = 2
	consumptionStateUnused = 0
)

var errPending = apierror.New(apierror.PurchasePending, "the payment is pending")

// Store reads one app's purchases.
type Store struct {
	purchases   *androidpublisher.PurchasesService
	packageName string
}

// New returns a Store for the app with packageName.
func New(ctx context.Context, credentialsJSON []byte, packageName string, options ...option.ClientOption) (*Store, error) {
	authentication, err := googleauth.CreateOption(credentialsJSON, androidpublisher.AndroidpublisherScope)
	if err != nil {
		return nil, fmt.Errorf("PLAY_CREDENTIALS_FILE: %w", err)
	}
	service, err := androidpublisher.NewService(ctx, append(options, authentication)...)
	if err != nil {
		return nil, err
	}
	return &Store{purchases: service.Purchases, packageName: packageName}, nil
}

// FetchTransaction implements billing.Store.
func (s *Store) FetchTransaction(ctx context.Context, productID, purchaseToken string) (billing.Transaction, error) {
	if productID == quota.ProductSong {
		return s.fetchSong(ctx, purchaseToken)
	}
	return s.fetchSubscription(ctx, purchaseToken)
}

// ListRefundedIDs returns the songs that were voided in the last 30 days. A revoked
// subscription needs no listing, because it shows as expired.
func (s *Store) ListRefundedIDs(ctx context.Context) ([]string, error) {
	var purchaseTokens []string
	call := s.purchases.Voidedpurchases.List(s.packageName).Context(ctx)
	for {
		page, err := call.Do()
		if err != nil {
			return nil, fmt.Errorf("list voided purchases: %w", err)
		}
		for _, voided := range page.VoidedPurchases {
			purchaseTokens = append(purchaseTokens, voided.PurchaseToken)
		}
		if page.TokenPagination == nil || page.TokenPagination.NextPageToken == "" {
			return purchaseTokens, nil
		}
		call.Token(page.TokenPagination.NextPageToken)
	}
}

func (s *Store) fetchSong(ctx context.Context, purchaseToken string) (billing.Transaction, error) {
	song, err := s.purchases.Products.Get(s.packageName, quota.ProductSong, purchaseToken).Context(ctx).Do()
	if err != nil {
		return billing.Transaction{}, classifyLookupError(err)
	}
	switch song.PurchaseState {
	case purchaseStatePending:
		return billing.Transaction{}, errPending
	case purchaseStateCancelled:
		return billing.Transaction{}, apierror.New(apierror.PurchaseInvalid, "the purchase was cancelled")
	}
	transaction := billing.Transaction{
		ID:          purchaseToken,
		ProductID:   quota.ProductSong,
		BuyerID:     song.ObfuscatedExternalAccountId,
		PurchasedAt: time.UnixMilli(song.PurchaseTimeMillis),
	}
	if song.ConsumptionState == consumptionStateUnused {
		transaction.Acknowledge = func(ctx context.Context) error {
			return s.purchases.Products.Consume(s.packageName, quota.ProductSong, purchaseToken).Context(ctx).Do()
		}
	}
	return transaction, nil
}

func (s *Store) fetchSubscription(ctx context.Context, purchaseToken string) (billing.Transaction, error) {
	subscription, err := s.purchases.Subscriptionsv2.Get(s.packageName, purchaseToken).Context(ctx).Do()
	if err != nil {
		return billing.Transaction{}, classifyLookupError(err)
	}
	if subscription.SubscriptionState == "SUBSCRIPTION_STATE_PENDING" {
		return billing.Transaction{}, errPending
	}
	// A subscription whose first payment never completed has no start time.
	startTime, err := time.Parse(time.RFC3339, subscription.StartTime)
	if err != nil {
		return billing.Transaction{}, apierror.Wrap(apierror.PurchaseInvalid, "the subscription never started", err)
	}
	transaction := billing.Transaction{ID: purchaseToken, PurchasedAt: startTime, ReplacedID: subscription.LinkedPurchaseToken}
	// The expiry includes any grace period, and has passed while the subscription is
	// on hold or paused. The item of a deferred plan change has none yet.
	for _, item := range subscription.LineItems {
		if expiry, err := time.Parse(time.RFC3339, item.ExpiryTime); err == nil && expiry.After(transaction.ExpiresAt) {
			transaction.ProductID, transaction.ExpiresAt = item.ProductId, expiry
		}
	}
	if identifiers := subscription.ExternalAccountIdentifiers; identifiers != nil {
		transaction.BuyerID = identifiers.ObfuscatedExternalAccountId
	}
	if subscription.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_PENDING" {
		request := &androidpublisher.SubscriptionPurchasesAcknowledgeRequest{}
		transaction.Acknowledge = func(ctx context.Context) error {
			return s.purchases.Subscriptions.Acknowledge(s.packageName, transaction.ProductID, purchaseToken, request).Context(ctx).Do()
		}
	}
	return transaction, nil
}

func classifyLookupError(err error) error {
	if response, ok := errors.AsType[*googleapi.Error](err); ok {
		switch response.Code {
		case http.StatusBadRequest, http.StatusNotFound, http.StatusGone:
			return apierror.Wrap(apierror.PurchaseInvalid, "Google Play has no such purchase", err)
		}
	}
	return apierror.Wrap(apierror.StoreUnavailable, "Google Play could not confirm the purchase", err)
}
