package quota

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dohray/server/internal/database"
	"dohray/server/internal/event"
	"dohray/server/internal/membership"
)

// Service derives entitlements from purchases, charges and choir membership.
type Service struct {
	DB     *database.DB
	Events *event.Bus
	Now    func() time.Time
}

const statusQuery = `
	SELECT time_zone, week_start, week_end, harmony_trial_digest, subscriptions.*, songs.*, charged.*
	FROM users,
	LATERAL (
		SELECT max(expires_at) AS subscription_expires_at
		FROM purchases WHERE user_id = users.id AND NOT revoked AND expires_at > @now
	) AS subscriptions,
	LATERAL (
		SELECT count(*) AS song_credits, (array_agg(id ORDER BY purchased_at))[1] AS next_song_id
		FROM purchases WHERE user_id = users.id AND NOT revoked AND kind = 'song'
			AND NOT EXISTS (SELECT FROM charges WHERE purchase_id = purchases.id)
	) AS songs,
	LATERAL (
		SELECT count(*) FILTER (WHERE source = 'weekly' AND charges.week_end = users.week_end) AS free_used,
			count(*) FILTER (WHERE source <> 'credit' AND charges.week_end = users.week_end) AS fair_use_used
		FROM charges WHERE user_id = users.id
	) AS charged
	WHERE id = @user`

type statusRow struct {
	TimeZone              string
	WeekStart             time.Time
	WeekEnd               time.Time
	HarmonyTrialDigest    []byte
	SubscriptionExpiresAt sql.NullTime
	SongCredits           int
	NextSongID            uuid.NullUUID
	FreeUsed              int
	FairUseUsed           int
}

// GetStatus returns the user's current entitlements and usage.
func (s *Service) GetStatus(ctx context.Context, userID uuid.UUID) (Status, error) {
	now := s.Now()
	var row statusRow
	err := s.DB.Query(ctx).Raw(statusQuery, sql.Named("user", userID), sql.Named("now", now)).Take(&row).Error
	if err != nil {
		return Status{}, fmt.Errorf("read the quota of user %s: %w", userID, err)
	}
	zone, err := time.LoadLocation(row.TimeZone)
	if err != nil {
		return Status{}, err
	}
	status := Status{
		SubscriptionExpiresAt: row.SubscriptionExpiresAt.Time,
		Week:                  getCurrentWeek(Week{Start: row.WeekStart, End: row.WeekEnd}, now, zone),
		SongCredits:           row.SongCredits,
		nextSongID:            row.NextSongID,
		HarmonyTrialDigest:    row.HarmonyTrialDigest,
	}
	if status.Week.End.Equal(row.WeekEnd) {
		status.FreeUsed, status.FairUseUsed = row.FreeUsed, row.FairUseUsed
	}
	if status.HasChoirPlan, err = s.HasChoirPlan(ctx, userID); err != nil {
		return Status{}, err
	}
	status.Membership, err = membership.Find(ctx, s.DB, userID)
	return status, err
}

// HasChoirPlan reports whether the user has a current choir subscription.
func (s *Service) HasChoirPlan(ctx context.Context, userID uuid.UUID) (bool, error) {
	var count int64
	err := s.SelectChoirPlanHolders(ctx, s.Now()).Where("user_id = ?", userID).Count(&count).Error
	return count > 0, err
}

// SelectChoirPlanHolders returns a query for the ids of users whose choir
// subscription expires after instant.
func (s *Service) SelectChoirPlanHolders(ctx context.Context, instant time.Time) *gorm.DB {
	return s.DB.Query(ctx).Table("purchases").Select("user_id").
		Where("product_id = ? AND expires_at > ? AND NOT revoked AND user_id IS NOT NULL", ProductChoir, instant)
}
