package sheet

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
)

const (
	// retentionPeriod applies to losing versions and to deleted sheets.
	retentionPeriod = 30 * 24 * time.Hour
	// HistoryRowLimit exceeds the number of sheets that StorageLimitBytes allows a
	// user and their choir together.
	HistoryRowLimit = 65_000
)

// PurgeExpired removes old versions, old deleted sheets, frozen copies that nobody
// reads, and the oldest history of a user who has too much.
func (s *Service) PurgeExpired(ctx context.Context) error {
	now := s.Now()
	return errors.Join(
		s.DB.Query(ctx).Delete(&sheetVersion{}, "expires_at <= ?", now).Error,
		s.DB.Query(ctx).Delete(&sheetRow{}, "deleted_at IS NOT NULL AND edited_at <= ?", now.Add(-retentionPeriod)).Error,
		// Only an owner can restore a sheet.
		s.DB.Query(ctx).Delete(&sheetRow{}, "deleted_at IS NOT NULL AND owner_id IS NULL").Error,
		s.DB.Query(ctx).Delete(&sheetRow{}, "frozen AND NOT EXISTS (SELECT FROM library_entries WHERE source_id = sheets.id)").Error,
		s.DB.Query(ctx).Exec(`
			DELETE FROM library_entries WHERE (user_id, revision) IN (
				SELECT user_id, revision FROM (
					SELECT user_id, revision, row_number() OVER (PARTITION BY user_id ORDER BY revision DESC)
					FROM library_entries WHERE source_id IS NULL
				) AS tombstones WHERE row_number > ?
			)`, s.MaxHistoryRowCount).Error,
		s.DB.Query(ctx).Exec(`
			DELETE FROM edit_sequences WHERE (user_id, received_at) IN (
				SELECT user_id, received_at FROM (
					SELECT user_id, received_at, row_number() OVER (PARTITION BY user_id ORDER BY received_at DESC)
					FROM edit_sequences
				) AS sequences WHERE row_number > ?
			)`, s.MaxHistoryRowCount).Error,
	)
}

// purgeDeletedSheets ends the retention of the owner's deleted sheets early. It skips
// one that another transaction is restoring, which would wait for this one.
func (s *Service) purgeDeletedSheets(ctx context.Context, ownerID uuid.UUID) error {
	return s.DB.Query(ctx).Exec(`
		DELETE FROM sheets WHERE id IN (
			SELECT id FROM sheets WHERE owner_id = ? AND deleted_at IS NOT NULL FOR UPDATE SKIP LOCKED
		)`, ownerID).Error
}
