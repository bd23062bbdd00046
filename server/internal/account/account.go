// Package account summarises and deletes everything that belongs to a user.
package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dohray/server/internal/choir"
	"dohray/server/internal/database"
	"dohray/server/internal/event"
	"dohray/server/internal/media"
	"dohray/server/internal/queue"
	"dohray/server/internal/quota"
	"dohray/server/internal/sheet"
	"dohray/server/internal/user"
)

// PurgeTaskType is the queue's name for removing a deleted account's data.
const PurgeTaskType = "account:purge"

// Overview is what the Account screen shows.
type Overview struct {
	User             user.User
	Quota            quota.Status
	StorageUsedBytes int64
}

// Service manages accounts.
type Service struct {
	DB     *database.DB
	Events *event.Bus
	Queue  *queue.Queue
	Users  *user.Service
	Quota  *quota.Service
	Media  *media.Service
	Sheets *sheet.Service
	Choirs *choir.Service
	Now    func() time.Time
}

// GetOverview returns the user's profile, entitlements and storage.
func (s *Service) GetOverview(ctx context.Context, userID uuid.UUID) (Overview, error) {
	profile, err := s.Users.Get(ctx, userID)
	if err != nil {
		return Overview{}, err
	}
	status, err := s.Quota.GetStatus(ctx, userID)
	if err != nil {
		return Overview{}, err
	}
	mediaBytes, err := s.Media.SumUserBytes(ctx, userID)
	if err != nil {
		return Overview{}, err
	}
	sheetBytes, err := s.Sheets.SumUserBytes(ctx, userID)
	return Overview{User: profile, Quota: status, StorageUsedBytes: mediaBytes + sheetBytes}, err
}

// UpdateProfile changes the profile, and announces a new name to the user's devices
// and choir.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, profile user.Profile) error {
	if err := s.Users.UpdateProfile(ctx, userID, profile); err != nil || profile.DisplayName == "" {
		return err
	}
	s.Events.Publish(ctx, event.Event{Type: event.Account}, userID)
	return s.Choirs.NotifyChoirOfUser(ctx, userID)
}

// RequestDeletion ends the user's sessions at once, frees their email address and
// queues Purge.
func (s *Service) RequestDeletion(ctx context.Context, userID uuid.UUID) error {
	if err := s.DB.Query(ctx).Model(&user.User{ID: userID}).Update("deletion_requested_at", s.Now()).Error; err != nil {
		return fmt.Errorf("mark user %s as deleted: %w", userID, err)
	}
	s.Queue.EnqueueAfterCommit(ctx, queue.Task{Type: PurgeTaskType, RowID: userID})
	// The event makes open streams check their tokens.
	s.Events.Publish(ctx, event.Event{Type: event.Account}, userID)
	return nil
}

// Purge deletes the user's row, and with it their sheets, jobs and sessions.
// Periodic tasks then remove the ownerless media and social identities.
func (s *Service) Purge(ctx context.Context, userID uuid.UUID) error {
	if err := s.Choirs.RemoveUser(ctx, userID); err != nil {
		return err
	}
	return s.DB.Query(ctx).Delete(&user.User{}, "id = ? AND deletion_requested_at IS NOT NULL", userID).Error
}

// ReconcileDeletions queues Purge for every deleted account whose task is missing.
func (s *Service) ReconcileDeletions(ctx context.Context) error {
	var userIDs []uuid.UUID
	if err := s.DB.Query(ctx).Model(&user.User{}).Where("deletion_requested_at IS NOT NULL").Pluck("id", &userIDs).Error; err != nil {
		return fmt.Errorf("list deleted accounts: %w", err)
	}
	for _, userID := range userIDs {
		if err := s.Queue.Enqueue(ctx, queue.Task{Type: PurgeTaskType, RowID: userID}); err != nil {
			return err
		}
	}
	return nil
}
