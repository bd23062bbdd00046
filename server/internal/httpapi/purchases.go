package httpapi

import (
	"context"

	"dohray/server/internal/billing"
)

// VerifyPurchase implements POST /purchases.
func (s *Server) VerifyPurchase(ctx context.Context, request VerifyPurchaseRequestObject) (VerifyPurchaseResponseObject, error) {
	if err := s.Billing.GrantPurchase(ctx, getUserID(ctx), *request.Body); err != nil {
		return nil, err
	}
	account, err := s.buildAccount(ctx, getUserID(ctx))
	return VerifyPurchase200JSONResponse(account), err
}

// ReceiveAppleNotification implements POST /purchases/apple-notifications.
func (s *Server) ReceiveAppleNotification(ctx context.Context, request ReceiveAppleNotificationRequestObject) (ReceiveAppleNotificationResponseObject, error) {
	return ReceiveAppleNotification204Response{}, s.Billing.ReceiveNotification(ctx, billing.Apple, request.Body.SignedPayload)
}
