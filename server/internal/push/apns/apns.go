// Package apns is a push.Sender for the Apple Push Notification service.
package apns

import (
	"context"
	"fmt"
	"net/http"

	"github.com/sideshow/apns2"
	"github.com/sideshow/apns2/payload"
	"github.com/sideshow/apns2/token"

	"dohray/server/internal/applejwt"
	"dohray/server/internal/config"
	"dohray/server/internal/push"
)

// Sender keeps one HTTP/2 connection and reuses its provider token, as Apple requires.
type Sender struct {
	client   *apns2.Client
	bundleID string
}

// New returns a Sender for the app with bundleID.
func New(settings config.APNs, bundleID string) (*Sender, error) {
	signer, err := applejwt.NewSigner(settings.Key)
	if err != nil {
		return nil, fmt.Errorf("APNS settings: %w", err)
	}
	client := apns2.NewTokenClient(&token.Token{AuthKey: signer.PrivateKey, KeyID: signer.KeyID, TeamID: signer.IssuerID})
	client.Host = settings.URL
	return &Sender{client: client, bundleID: bundleID}, nil
}

// SendNotice implements push.Sender.
func (s *Sender) SendNotice(ctx context.Context, deviceToken string, notice push.Notice) error {
	body := payload.NewPayload().AlertTitle(notice.Title).AlertBody(notice.Body).Sound("default")
	for key, value := range notice.Data {
		body.Custom(key, value)
	}
	response, err := s.client.PushWithContext(ctx, &apns2.Notification{
		DeviceToken: deviceToken,
		Topic:       s.bundleID,
		PushType:    apns2.PushTypeAlert,
		Payload:     body,
	})
	switch {
	case err != nil || response.Sent():
		return err
	case response.StatusCode == http.StatusGone:
		return push.ErrUnregistered
	default:
		return fmt.Errorf("APNs returned status %d: %s", response.StatusCode, response.Reason)
	}
}
