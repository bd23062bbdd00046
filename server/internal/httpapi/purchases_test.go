package httpapi_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/apierror"
	"dohray/server/internal/app"
	"dohray/server/internal/billing"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/quota"
	"dohray/server/internal/testing/apitest"
)

// fakeStore has one transaction, which a test changes as the store would.
type fakeStore struct {
	*testServer
	buyer       *apitest.Client
	receipt     billing.Receipt
	transaction billing.Transaction
	err         error
}

func (s *fakeStore) FetchTransaction(context.Context, string, string) (billing.Transaction, error) {
	return s.transaction, s.err
}

func (s *fakeStore) ReadNotification(string) (billing.Receipt, error) {
	return s.receipt, nil
}

func (s *fakeStore) ListRefundedIDs(context.Context) ([]string, error) {
	return []string{s.transaction.ID}, nil
}

func startStore(t *testing.T, name, productID string) *fakeStore {
	store := &fakeStore{receipt: billing.Receipt{Store: name, ProductID: productID, StoreTxID: "1000"}}
	store.testServer = startServer(t, func(externals *app.Externals) { externals.Stores[name] = store })
	store.transaction = billing.Transaction{ID: "1000", ProductID: productID, PurchasedAt: time.Now(), ExpiresAt: time.Now().Add(30 * day)}
	store.buyer = store.signUp()
	return store
}

func (s *fakeStore) sendReceipt(client *apitest.Client) apitest.Response {
	return client.Send("POST /purchases", s.receipt)
}

func (s *fakeStore) notifyRevocation(isRevoked bool) {
	s.transaction.Revoked = isRevoked
	s.connectSignedOut().Require("POST /purchases/apple-notifications", httpapi.AppleNotification{SignedPayload: "signed"})
}

func TestRepeatedReceiptGrantsOneSong(t *testing.T) {
	store := startStore(t, billing.Apple, quota.ProductSong)

	counts := sendSimultaneously(10, func(int) apitest.Response { return store.sendReceipt(store.buyer) })

	assert.Equal(t, codeCounts{success: 10}, counts)
	assert.Equal(t, 1, store.buyer.GetAccount().SongCredits)
}

func TestTransactionIsGrantedToOneUser(t *testing.T) {
	store := startStore(t, billing.Apple, quota.ProductPro)
	claimants := []*apitest.Client{store.signUp(), store.signUp(), store.signUp()}

	counts := sendSimultaneously(len(claimants), func(index int) apitest.Response { return store.sendReceipt(claimants[index]) })

	assert.Equal(t, codeCounts{success: 1, apierror.PurchaseClaimed: 2}, counts)
}

func TestTransactionMadeForAnotherAccountIsRefused(t *testing.T) {
	store := startStore(t, billing.Apple, quota.ProductPro)
	store.transaction.BuyerID = store.buyer.UserID.String()

	assert.Equal(t, apierror.PurchaseClaimed, store.sendReceipt(store.signUp()).Code)
}

func TestSongsReceiptDoesNotBuyASubscription(t *testing.T) {
	store := startStore(t, billing.Apple, quota.ProductSong)
	store.receipt.ProductID = quota.ProductChoir

	assert.Equal(t, apierror.PurchaseInvalid, store.sendReceipt(store.buyer).Code)
}

func TestStoreDecidesWhichSubscriptionWasBought(t *testing.T) {
	store := startStore(t, billing.Apple, quota.ProductPro)
	store.receipt.ProductID = quota.ProductChoir

	store.sendReceipt(store.buyer)

	assert.Equal(t, quota.PlanPro, store.buyer.GetAccount().Plan)
}

func TestStoreWithoutCredentialsGrantsNothing(t *testing.T) {
	server := startServer(t)

	response := server.signUp().Send("POST /purchases", billing.Receipt{Store: billing.Google, ProductID: quota.ProductPro, StoreTxID: "1"})

	assert.Equal(t, apierror.StoreUnavailable, response.Code)
	assert.Zero(t, server.countRows("purchases"))
}

func TestSubscriptionEndsAtItsExpiry(t *testing.T) {
	store := startStore(t, billing.Apple, quota.ProductPro)
	store.sendReceipt(store.buyer)

	store.advanceClock(31 * day)

	assert.Equal(t, quota.PlanFree, store.buyer.GetAccount().Plan)
}

func TestRenewalIsFoundBeforeTheChoirIsSuspended(t *testing.T) {
	store := startStore(t, billing.Google, quota.ProductChoir)
	store.sendReceipt(store.buyer)
	store.buyer.Require("POST /choirs", httpapi.ChoirDetails{Name: "Choir"})
	store.transaction.ExpiresAt = time.Now().Add(60 * day)

	store.advanceClock(31 * day)
	store.runTask(store.FollowSubscriptions)

	assert.True(t, getCurrentChoir(store.buyer).Active)
}

func TestStoreOutageAtRenewalDoesNotSuspendTheChoir(t *testing.T) {
	store := startStore(t, billing.Google, quota.ProductChoir)
	store.sendReceipt(store.buyer)
	store.buyer.Require("POST /choirs", httpapi.ChoirDetails{Name: "Choir"})
	store.err = errors.New("timeout")

	store.advanceClock(30*day + time.Hour)
	require.ErrorIs(t, store.FollowSubscriptions(t.Context()), store.err)

	assert.True(t, getCurrentChoir(store.buyer).Active)
}

func TestRefundOfASpentSongDoesNotTakeTheNextOne(t *testing.T) {
	store := startStore(t, billing.Apple, quota.ProductSong)
	store.sendReceipt(store.buyer)
	store.buyer.CreateJob(newLinkRequest(sampleLink))
	store.notifyRevocation(true)
	store.transaction.ID, store.transaction.Revoked = "2000", false

	store.sendReceipt(store.buyer)

	assert.Equal(t, 1, store.buyer.GetAccount().SongCredits)
}

func TestRefundNotificationEndsThePlan(t *testing.T) {
	store := startStore(t, billing.Apple, quota.ProductPro)
	store.sendReceipt(store.buyer)

	store.notifyRevocation(true)

	assert.Equal(t, quota.PlanFree, store.buyer.GetAccount().Plan)
}

func TestReversedRefundRestoresTheSong(t *testing.T) {
	store := startStore(t, billing.Apple, quota.ProductSong)
	store.sendReceipt(store.buyer)
	store.notifyRevocation(true)

	store.notifyRevocation(false)

	assert.Equal(t, 1, store.buyer.GetAccount().SongCredits)
}

func TestVoidedSongIsNotRestoredByItsReceipt(t *testing.T) {
	store := startStore(t, billing.Google, quota.ProductSong)
	store.sendReceipt(store.buyer)

	store.runTask(store.API.Billing.RevokeRefundedSongs)
	store.sendReceipt(store.buyer)

	assert.Zero(t, store.buyer.GetAccount().SongCredits)
}

func TestReplacedSubscriptionEnds(t *testing.T) {
	store := startStore(t, billing.Google, quota.ProductChoir)
	store.sendReceipt(store.buyer)
	store.transaction.ReplacedID, store.transaction.ID, store.transaction.ProductID = store.transaction.ID, "2000", quota.ProductPro

	store.sendReceipt(store.buyer)

	assert.Equal(t, quota.PlanPro, store.buyer.GetAccount().Plan)
}

func TestFailedAcknowledgementAsksForTheReceiptAgain(t *testing.T) {
	store := startStore(t, billing.Google, quota.ProductSong)
	store.transaction.Acknowledge = func(context.Context) error { return errors.New("timeout") }

	assert.Equal(t, apierror.StoreUnavailable, store.sendReceipt(store.buyer).Code)
}

func TestDeletedAccountsPurchaseIsRestoredOnlyIfItIsASubscription(t *testing.T) {
	for productID, expected := range map[string]apierror.Code{quota.ProductPro: success, quota.ProductSong: apierror.PurchaseClaimed} {
		t.Run(productID, func(t *testing.T) {
			store := startStore(t, billing.Apple, productID)
			store.transaction.BuyerID = store.buyer.UserID.String()
			require.Equal(t, success, store.sendReceipt(store.buyer).Code)

			store.deleteAccount(store.buyer)

			assert.Equal(t, expected, store.sendReceipt(store.signUp()).Code)
		})
	}
}
