package playstore

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/option"

	"dohray/server/internal/apierror"
	"dohray/server/internal/billing"
	"dohray/server/internal/quota"
	"dohray/server/internal/testing/keytest"
)

const (
	purchasesPath    = "/androidpublisher/v3/applications/com.dohray.app/purchases/"
	songPath         = "products/dohray.song/tokens/token"
	subscriptionPath = "subscriptionsv2/tokens/token"
)

// responses maps a path under purchasesPath, followed by any page token, to its body.
type responses map[string]string

func (r responses) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	body, isKnown := r[strings.TrimPrefix(request.URL.Path, purchasesPath)+request.URL.Query().Get("token")]
	if !isKnown || request.Header.Get("Authorization") != "Bearer access" {
		writer.WriteHeader(http.StatusBadRequest)
	}
	fmt.Fprint(writer, body)
}

func startStore(t *testing.T, handler http.Handler) *Store {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	store, err := New(t.Context(), keytest.GenerateServiceAccount(t), "com.dohray.app", option.WithEndpoint(server.URL))
	require.NoError(t, err)
	return store
}

func TestConsumedSongNeedsNoAcknowledgement(t *testing.T) {
	store := startStore(t, responses{
		songPath: `{"purchaseState": 0, "consumptionState": 1, "purchaseTimeMillis": "1000", "obfuscatedExternalAccountId": "buyer"}`,
	})

	transaction, err := store.FetchTransaction(t.Context(), quota.ProductSong, "token")

	require.NoError(t, err)
	assert.Equal(t, billing.Transaction{ID: "token", ProductID: quota.ProductSong, BuyerID: "buyer", PurchasedAt: time.UnixMilli(1000)}, transaction)
}

func TestNewSongIsAcknowledgedByConsumingIt(t *testing.T) {
	store := startStore(t, responses{songPath: `{"purchaseState": 0, "consumptionState": 0}`, songPath + ":consume": ""})

	transaction, err := store.FetchTransaction(t.Context(), quota.ProductSong, "token")

	require.NoError(t, err)
	assert.NoError(t, transaction.Acknowledge(t.Context()))
}

func TestCancelledSubscriptionLastsUntilItsExpiry(t *testing.T) {
	store := startStore(t, responses{subscriptionPath: `{
		"subscriptionState": "SUBSCRIPTION_STATE_CANCELED", "startTime": "2027-01-01T00:00:00Z", "linkedPurchaseToken": "old",
		"externalAccountIdentifiers": {"obfuscatedExternalAccountId": "buyer"},
		"lineItems": [{"productId": "dohray.choir", "expiryTime": "2027-02-01T00:00:00.000Z"}, {"productId": "dohray.pro"}]}`})

	transaction, err := store.FetchTransaction(t.Context(), quota.ProductPro, "token")

	require.NoError(t, err)
	assert.Equal(t, billing.Transaction{
		ID: "token", ProductID: quota.ProductChoir, BuyerID: "buyer", ReplacedID: "old",
		PurchasedAt: time.Date(2027, 1, 1, 0, 0, 0, 0, time.UTC), ExpiresAt: time.Date(2027, 2, 1, 0, 0, 0, 0, time.UTC),
	}, transaction)
}

func TestNewSubscriptionIsAcknowledged(t *testing.T) {
	store := startStore(t, responses{
		subscriptionPath: `{"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING", "startTime": "2027-01-01T00:00:00Z",
			"lineItems": [{"productId": "dohray.pro", "expiryTime": "2027-02-01T00:00:00Z"}]}`,
		"subscriptions/dohray.pro/tokens/token:acknowledge": "",
	})

	transaction, err := store.FetchTransaction(t.Context(), quota.ProductPro, "token")

	require.NoError(t, err)
	assert.NoError(t, transaction.Acknowledge(t.Context()))
}

func TestUnpaidPurchaseIsRefused(t *testing.T) {
	for name, test := range map[string]struct {
		productID string
		responses responses
		expected  apierror.Code
	}{
		"unknown token":        {quota.ProductSong, responses{}, apierror.PurchaseInvalid},
		"cancelled song":       {quota.ProductSong, responses{songPath: `{"purchaseState": 1}`}, apierror.PurchaseInvalid},
		"pending song":         {quota.ProductSong, responses{songPath: `{"purchaseState": 2}`}, apierror.PurchasePending},
		"pending subscription": {quota.ProductPro, responses{subscriptionPath: `{"subscriptionState": "SUBSCRIPTION_STATE_PENDING"}`}, apierror.PurchasePending},
	} {
		_, err := startStore(t, test.responses).FetchTransaction(t.Context(), test.productID, "token")

		assert.True(t, apierror.HasCode(err, test.expected), name)
	}
}

func TestRefusedCredentialsDoNotInvalidateThePurchase(t *testing.T) {
	store := startStore(t, http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusUnauthorized) }))

	_, err := store.FetchTransaction(t.Context(), quota.ProductSong, "token")

	assert.True(t, apierror.HasCode(err, apierror.StoreUnavailable))
}

func TestRefundsAreListedAcrossPages(t *testing.T) {
	store := startStore(t, responses{
		"voidedpurchases":  `{"voidedPurchases": [{"purchaseToken": "first"}], "tokenPagination": {"nextPageToken": "2"}}`,
		"voidedpurchases2": `{"voidedPurchases": [{"purchaseToken": "second"}]}`,
	})

	refundedIDs, err := store.ListRefundedIDs(t.Context())

	require.NoError(t, err)
	assert.Equal(t, []string{"first", "second"}, refundedIDs)
}
