// Package push tells a user's devices that a job has finished, through APNs and FCM.
package push

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"dohray/server/internal/database"
	"dohray/server/internal/job"
)

// The platforms.
const (
	IOS     = "ios"
	Android = "android"
)

const sendTimeout = 10 * time.Second

// ErrUnregistered means that a device token will never work again.
var ErrUnregistered = errors.New("the device token is no longer registered")

// Notice is a notification.
type Notice struct {
	Title string
	Body  string
	// Data tells the app what to open: sheetId if it is present, and otherwise jobId.
	Data map[string]string
}

// Sender delivers notices on one platform.
type Sender interface {
	SendNotice(ctx context.Context, deviceToken string, notice Notice) error
}

type pushToken struct {
	SessionID uuid.UUID `gorm:"primaryKey"`
	Platform  string
	Token     string
}

// Service stores device tokens and sends notices to them.
type Service struct {
	DB *database.DB
	// Senders holds the platforms that have credentials.
	Senders map[string]Sender
}

// RegisterToken binds a device to the session, and to no earlier one.
func (s *Service) RegisterToken(ctx context.Context, sessionID uuid.UUID, platform, token string) error {
	return s.DB.Transact(ctx, func(ctx context.Context) error {
		if err := s.DB.Query(ctx).Delete(&pushToken{}, "token = ? OR session_id = ?", token, sessionID).Error; err != nil {
			return err
		}
		created := pushToken{SessionID: sessionID, Platform: platform, Token: token}
		return s.DB.Query(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&created).Error
	})
}

// NotifyJobFinished implements job.Notifier.
func (s *Service) NotifyJobFinished(ctx context.Context, finished job.Job) error {
	var tokens []pushToken
	err := s.DB.Query(ctx).Find(&tokens, "session_id IN (SELECT id FROM sessions WHERE user_id = ?)", finished.UserID).Error
	if err != nil {
		return fmt.Errorf("list push tokens: %w", err)
	}
	for _, token := range tokens {
		err = errors.Join(err, s.sendNotice(ctx, token, composeNotice(finished)))
	}
	return err
}

func (s *Service) sendNotice(ctx context.Context, token pushToken, notice Notice) error {
	sender, isConfigured := s.Senders[token.Platform]
	if !isConfigured {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	err := sender.SendNotice(ctx, token.Token, notice)
	if errors.Is(err, ErrUnregistered) {
		return s.DB.Query(ctx).Delete(&pushToken{}, "token = ?", token.Token).Error
	}
	return err
}

// composeNotice includes none of the user's text, because a phone that signed out
// offline still receives the account's notices.
func composeNotice(finished job.Job) Notice {
	if finished.State == job.Failed {
		return Notice{
			Title: "We couldn't write that one down",
			Body:  "It didn't use one of your songs. Tap to see why.",
			Data:  map[string]string{"jobId": finished.ID.String()},
		}
	}
	notice := Notice{
		Title: "Your sheet is ready",
		Body:  "Tap to read it.",
		Data:  map[string]string{"jobId": finished.ID.String()},
	}
	// Opening the sheet would forfeit the refund for accepting the hymn.
	if finished.HymnOffer == nil {
		notice.Data["sheetId"] = finished.SheetID.String()
	}
	return notice
}
