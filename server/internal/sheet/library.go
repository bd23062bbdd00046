package sheet

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"dohray/server/internal/event"
)

// columns holds the values that an UPDATE assigns.
type columns = map[string]any

// buildLibraryLock returns the statement that must precede any change to the entries
// of the users whose ids userQuery selects. A revision is drawn only under this lock, so
// one user's revisions commit in increasing order and a cursor never passes a row
// that is still to commit.
func buildLibraryLock(userQuery string) string {
	return "SELECT pg_advisory_xact_lock(uuid_hash_extended(id, 0)) FROM (" + userQuery + " ORDER BY 1) AS readers (id)"
}

func (s *Service) lockLibraries(ctx context.Context, userIDs []uuid.UUID) error {
	err := s.DB.Query(ctx).Exec(buildLibraryLock("SELECT id FROM users WHERE id IN ?"), userIDs).Error
	if err != nil {
		return fmt.Errorf("lock libraries: %w", err)
	}
	return nil
}

// grantAccess gives the users live entries for the sheets.
func (s *Service) grantAccess(ctx context.Context, userIDs []uuid.UUID, sheetIDs ...uuid.UUID) error {
	if err := s.lockLibraries(ctx, userIDs); err != nil {
		return err
	}
	s.Events.Publish(ctx, event.Event{Type: event.Sheets}, userIDs...)
	return s.DB.Query(ctx).Exec(`
		INSERT INTO library_entries (user_id, sheet_id, source_id, revision)
		SELECT users.id, sheets.id, sheets.id, nextval('revisions')
		FROM users, sheets WHERE users.id IN ? AND sheets.id IN ?
		ON CONFLICT (user_id, sheet_id) DO UPDATE SET source_id = excluded.source_id, revision = excluded.revision`,
		userIDs, sheetIDs).Error
}

// updateEntries assigns values to the entries and gives each a new revision.
func (s *Service) updateEntries(ctx context.Context, entries *gorm.DB, values columns) error {
	entries = entries.Session(&gorm.Session{})
	var userIDs []uuid.UUID
	if err := entries.Distinct().Pluck("user_id", &userIDs).Error; err != nil || len(userIDs) == 0 {
		return err
	}
	if err := s.lockLibraries(ctx, userIDs); err != nil {
		return err
	}
	s.Events.Publish(ctx, event.Event{Type: event.Sheets}, userIDs...)
	values["revision"] = gorm.Expr("nextval('revisions')")
	return entries.Updates(values).Error
}

// notifyReaders puts the sheet into the feed of everyone who reads it live.
func (s *Service) notifyReaders(ctx context.Context, sheetID uuid.UUID) {
	publishEvent := func(row pgx.Row) error {
		var userIDs []uuid.UUID
		err := row.Scan(&userIDs)
		s.Events.Publish(ctx, event.Event{Type: event.Sheets}, userIDs...)
		return err
	}
	s.DB.QueueExec(ctx, buildLibraryLock("SELECT user_id FROM library_entries WHERE source_id = $1"), sheetID)
	s.DB.QueueQuery(ctx, publishEvent, `
		WITH readers AS (UPDATE library_entries SET revision = nextval('revisions') WHERE source_id = $1 RETURNING user_id)
		SELECT array_agg(user_id) FROM readers`, sheetID)
}

// revokeEntries turns the entries into tombstones.
func (s *Service) revokeEntries(ctx context.Context, entries *gorm.DB) error {
	return s.updateEntries(ctx, entries, columns{"source_id": nil, "lost_version_id": nil})
}

// selectReaders selects the entries that read the rows.
func (s *Service) selectReaders(ctx context.Context, sourceIDs ...uuid.UUID) *gorm.DB {
	return s.DB.Query(ctx).Table("library_entries").Where("source_id IN ?", sourceIDs)
}

func (s *Service) selectOwnEntry(ctx context.Context, caller *access) *gorm.DB {
	return s.selectReaders(ctx, caller.sourceID).Where("user_id = ?", caller.userID)
}
