package appstore

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/apierror"
	"dohray/server/internal/billing"
	"dohray/server/internal/quota"
	"dohray/server/internal/testing/keytest"
)

const (
	transactionPath        = "/production/inApps/v1/transactions/2"
	sandboxTransactionPath = "/sandbox/inApps/v1/transactions/2"
	subscriptionPath       = "/production/inApps/v1/subscriptions/1"
	// outage is the body with which the server answers status 500.
	outage = "outage"
)

func createClaims(productID string) jwt.MapClaims {
	return jwt.MapClaims{
		"transactionId": "2", "originalTransactionId": "1", "bundleId": testBundleID, "productId": productID,
		"appAccountToken": "buyer", "purchaseDate": 1000,
	}
}

func (a *authority) encodeTransaction(claims jwt.MapClaims) string {
	return fmt.Sprintf(`{"signedTransactionInfo": %q}`, a.signData(claims))
}

// fetchTransaction looks transaction 2 up on a loopback server.
func (a *authority) fetchTransaction(bodiesByPath map[string]string) (billing.Transaction, error) {
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		claims := keytest.VerifyAppleToken(a.t, a.apiKey, strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer "))
		assert.Subset(a.t, claims, jwt.MapClaims{"aud": "appstoreconnect-v1", "bid": testBundleID})
		switch body := bodiesByPath[request.URL.Path]; body {
		case "":
			http.Error(writer, `{"errorCode": 4040010}`, http.StatusNotFound)
		case outage:
			writer.WriteHeader(http.StatusInternalServerError)
		default:
			fmt.Fprint(writer, body)
		}
	}))
	defer server.Close()
	store := a.createStore()
	store.productionURL, store.sandboxURL = server.URL+"/production", server.URL+"/sandbox"
	return store.FetchTransaction(a.t.Context(), "", "2")
}

func (a *authority) fetchSubscription(latestExpiry int, renewal jwt.MapClaims) billing.Transaction {
	latest := createClaims(quota.ProductPro)
	latest["transactionId"], latest["expiresDate"] = "3", latestExpiry
	transaction, err := a.fetchTransaction(map[string]string{
		transactionPath: a.encodeTransaction(createClaims(quota.ProductPro)),
		subscriptionPath: fmt.Sprintf(`{"data": [{"lastTransactions": [
			{"originalTransactionId": "1", "signedTransactionInfo": %q, "signedRenewalInfo": %q}]}]}`, a.signData(latest), a.signData(renewal)),
	})
	require.NoError(a.t, err)
	return transaction
}

func TestSongIsKeyedByItsOwnTransaction(t *testing.T) {
	apple := createApple(t)

	transaction, err := apple.fetchTransaction(map[string]string{transactionPath: apple.encodeTransaction(createClaims(quota.ProductSong))})

	require.NoError(t, err)
	assert.Equal(t, billing.Transaction{ID: "2", ProductID: quota.ProductSong, BuyerID: "buyer", PurchasedAt: time.UnixMilli(1000)}, transaction)
}

func TestSubscriptionHasItsOriginalIdAndLatestExpiry(t *testing.T) {
	transaction := createApple(t).fetchSubscription(5000, jwt.MapClaims{})

	assert.Equal(t, "1", transaction.ID)
	assert.Equal(t, time.UnixMilli(5000), transaction.ExpiresAt)
}

func TestGracePeriodExtendsASubscription(t *testing.T) {
	transaction := createApple(t).fetchSubscription(5000, jwt.MapClaims{"gracePeriodExpiresDate": 9000})

	assert.Equal(t, time.UnixMilli(9000), transaction.ExpiresAt)
}

func TestRefundedTransactionIsRevoked(t *testing.T) {
	apple, claims := createApple(t), createClaims(quota.ProductSong)
	claims["revocationDate"] = 2000

	transaction, err := apple.fetchTransaction(map[string]string{transactionPath: apple.encodeTransaction(claims)})

	require.NoError(t, err)
	assert.True(t, transaction.Revoked)
}

func TestSandboxIsAskedWhenProductionLacksTheTransaction(t *testing.T) {
	apple := createApple(t)

	_, err := apple.fetchTransaction(map[string]string{sandboxTransactionPath: apple.encodeTransaction(createClaims(quota.ProductSong))})

	assert.NoError(t, err)
}

func TestUnknownTransactionIsInvalid(t *testing.T) {
	_, err := createApple(t).fetchTransaction(nil)

	assert.True(t, apierror.HasCode(err, apierror.PurchaseInvalid))
}

func TestOutageDoesNotInvalidateThePurchase(t *testing.T) {
	_, err := createApple(t).fetchTransaction(map[string]string{transactionPath: outage})

	assert.True(t, apierror.HasCode(err, apierror.StoreUnavailable))
}

func TestAnotherAppsTransactionIsInvalid(t *testing.T) {
	apple, claims := createApple(t), createClaims(quota.ProductSong)
	claims["bundleId"] = "com.example.other"

	_, err := apple.fetchTransaction(map[string]string{transactionPath: apple.encodeTransaction(claims)})

	assert.True(t, apierror.HasCode(err, apierror.PurchaseInvalid))
}

func TestNotificationNamesItsSubscription(t *testing.T) {
	apple := createApple(t)
	data := map[string]string{"signedTransactionInfo": apple.signData(createClaims(quota.ProductPro))}

	receipt, err := apple.createStore().ReadNotification(apple.signData(jwt.MapClaims{"notificationType": "DID_RENEW", "data": data}))

	require.NoError(t, err)
	assert.Equal(t, billing.Receipt{Store: billing.Apple, ProductID: quota.ProductPro, StoreTxID: "1"}, receipt)
}

func TestForgedNotificationIsRefused(t *testing.T) {
	_, err := createApple(t).createStore().ReadNotification(createApple(t).signData(jwt.MapClaims{"notificationType": "TEST"}))

	assert.True(t, apierror.HasCode(err, apierror.InvalidRequest))
}
