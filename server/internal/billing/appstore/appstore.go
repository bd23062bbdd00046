// Package appstore is a billing.Store for the App Store Server API.
package appstore

import (
	"context"
	"crypto/x509"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"dohray/server/internal/apierror"
	"dohray/server/internal/applejwt"
	"dohray/server/internal/billing"
	"dohray/server/internal/config"
	"dohray/server/internal/quota"
)

// Store reads one app's transactions.
type Store struct {
	bundleID      string
	signer        applejwt.Signer
	roots         *x509.CertPool
	productionURL string
	sandboxURL    string
}

type transactionInfo struct {
	jwt.RegisteredClaims
	TransactionID         string `json:"transactionId"`
	OriginalTransactionID string `json:"originalTransactionId"`
	BundleID              string `json:"bundleId"`
	ProductID             string `json:"productId"`
	AppAccountToken       string `json:"appAccountToken"`
	PurchaseDate          int64  `json:"purchaseDate"`
	ExpiresDate           int64  `json:"expiresDate"`
	RevocationDate        int64  `json:"revocationDate"`
}

type signedTransaction struct {
	SignedTransactionInfo string `json:"signedTransactionInfo"`
}

type subscriptionStatus struct {
	signedTransaction
	OriginalTransactionID string `json:"originalTransactionId"`
	SignedRenewalInfo     string `json:"signedRenewalInfo"`
}

// New returns a Store for the app with bundleID.
func New(settings config.AppStore, bundleID string) (*Store, error) {
	signer, err := applejwt.NewSigner(settings.Key)
	if err != nil {
		return nil, fmt.Errorf("APP_STORE settings: %w", err)
	}
	roots := x509.NewCertPool()
	if !roots.AppendCertsFromPEM([]byte(settings.RootCertificatePEM)) {
		return nil, errors.New("APP_STORE_ROOT_CERTIFICATE_FILE must hold a PEM certificate")
	}
	return &Store{
		bundleID:      bundleID,
		signer:        signer,
		roots:         roots,
		productionURL: "https://api.storekit.apple.com",
		sandboxURL:    "https://api.storekit-sandbox.apple.com",
	}, nil
}

// FetchTransaction implements billing.Store. It also asks the sandbox, in which
// App Review buys, and which alone answers before the app's first release.
func (s *Store) FetchTransaction(ctx context.Context, _, storeTxID string) (billing.Transaction, error) {
	transaction, productionErr := s.fetchFromEnvironment(ctx, s.productionURL, storeTxID)
	if productionErr == nil {
		return transaction, nil
	}
	if transaction, err := s.fetchFromEnvironment(ctx, s.sandboxURL, storeTxID); err == nil {
		return transaction, nil
	}
	return billing.Transaction{}, productionErr
}

// ReadNotification verifies a version 2 notification and returns its transaction.
func (s *Store) ReadNotification(signedPayload string) (billing.Receipt, error) {
	var notification struct {
		jwt.RegisteredClaims
		Data signedTransaction `json:"data"`
	}
	if err := s.verifySignedData(signedPayload, &notification); err != nil {
		return billing.Receipt{}, apierror.Wrap(apierror.InvalidRequest, "signedPayload is not signed by Apple", err)
	}
	if notification.Data.SignedTransactionInfo == "" {
		return billing.Receipt{}, nil
	}
	transaction, err := s.decodeTransaction(notification.Data)
	return billing.Receipt{Store: billing.Apple, ProductID: transaction.ProductID, StoreTxID: transaction.ID}, err
}

func (s *Store) fetchFromEnvironment(ctx context.Context, baseURL, storeTxID string) (billing.Transaction, error) {
	var response signedTransaction
	if err := s.getJSON(ctx, baseURL+"/inApps/v1/transactions/"+url.PathEscape(storeTxID), &response); err != nil {
		return billing.Transaction{}, err
	}
	transaction, err := s.decodeTransaction(response)
	if err != nil || transaction.ProductID == quota.ProductSong {
		return transaction, err
	}
	return s.fetchLatestRenewal(ctx, baseURL, transaction.ID)
}

func (s *Store) fetchLatestRenewal(ctx context.Context, baseURL, originalID string) (billing.Transaction, error) {
	var response struct {
		Groups []struct {
			LastTransactions []subscriptionStatus `json:"lastTransactions"`
		} `json:"data"`
	}
	if err := s.getJSON(ctx, baseURL+"/inApps/v1/subscriptions/"+url.PathEscape(originalID), &response); err != nil {
		return billing.Transaction{}, err
	}
	for _, group := range response.Groups {
		for _, status := range group.LastTransactions {
			if status.OriginalTransactionID == originalID {
				return s.decodeSubscription(status)
			}
		}
	}
	return billing.Transaction{}, apierror.New(apierror.PurchaseInvalid, "the transaction is not a subscription")
}

// decodeSubscription extends the expiry by any billing grace period.
func (s *Store) decodeSubscription(status subscriptionStatus) (billing.Transaction, error) {
	var renewal struct {
		jwt.RegisteredClaims
		GracePeriodExpiresDate int64 `json:"gracePeriodExpiresDate"`
	}
	if err := s.verifySignedData(status.SignedRenewalInfo, &renewal); err != nil {
		return billing.Transaction{}, newUnavailableError(err)
	}
	transaction, err := s.decodeTransaction(status.signedTransaction)
	if graceEnd := time.UnixMilli(renewal.GracePeriodExpiresDate); graceEnd.After(transaction.ExpiresAt) {
		transaction.ExpiresAt = graceEnd
	}
	return transaction, err
}

func (s *Store) decodeTransaction(signed signedTransaction) (billing.Transaction, error) {
	var info transactionInfo
	// The data came from Apple, so a bad signature is no fault of the buyer.
	if err := s.verifySignedData(signed.SignedTransactionInfo, &info); err != nil {
		return billing.Transaction{}, newUnavailableError(err)
	}
	if info.BundleID != s.bundleID {
		return billing.Transaction{}, apierror.New(apierror.PurchaseInvalid, "the transaction belongs to another app")
	}
	transaction := billing.Transaction{
		ID:          info.TransactionID,
		ProductID:   info.ProductID,
		BuyerID:     info.AppAccountToken,
		PurchasedAt: time.UnixMilli(info.PurchaseDate),
		Revoked:     info.RevocationDate != 0,
	}
	if info.ProductID != quota.ProductSong {
		transaction.ID, transaction.ExpiresAt = info.OriginalTransactionID, time.UnixMilli(info.ExpiresDate)
	}
	return transaction, nil
}

func (s *Store) getJSON(ctx context.Context, requestURL string, result any) error {
	token, err := s.signer.SignToken(jwt.MapClaims{"aud": "appstoreconnect-v1", "bid": s.bundleID})
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, requestURL, nil)
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+token)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return newUnavailableError(err)
	}
	defer response.Body.Close()

	switch response.StatusCode {
	case http.StatusOK:
		return json.NewDecoder(response.Body).Decode(result)
	case http.StatusBadRequest, http.StatusNotFound:
		return apierror.New(apierror.PurchaseInvalid, "the App Store has no such transaction")
	default:
		return newUnavailableError(fmt.Errorf("status %d", response.StatusCode))
	}
}

func newUnavailableError(cause error) error {
	return apierror.Wrap(apierror.StoreUnavailable, "the App Store could not confirm the transaction", cause)
}
