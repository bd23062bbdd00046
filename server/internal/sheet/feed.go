package sheet

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype/zeronull"

	"dohray/server/internal/database"
)

const (
	pageSize  = 200
	pageQuery = "SELECT " + accessColumns + ", heading, opening, edited_at FROM " + accessTables +
		" WHERE entry.user_id = $1 AND entry.revision > $2 ORDER BY entry.revision LIMIT $3"
)

// Page is a run of one user's feed.
type Page struct {
	Sheets     []Summary   `json:"sheets"`
	RemovedIDs []uuid.UUID `json:"removedIds"`
	Cursor     int64       `json:"cursor"`
	HasMore    bool        `json:"hasMore"`
}

// ListChanges returns the entries of the user's library that changed after cursor.
func (s *Service) ListChanges(ctx context.Context, userID uuid.UUID, cursor int64) (Page, error) {
	page := Page{Sheets: []Summary{}, RemovedIDs: []uuid.UUID{}, Cursor: cursor}
	if err := s.DB.RunQuery(ctx, page.appendEntry, pageQuery, userID, cursor, pageSize); err != nil {
		return Page{}, fmt.Errorf("list sheets: %w", err)
	}
	page.HasMore = len(page.Sheets)+len(page.RemovedIDs) == pageSize
	return page, nil
}

func (p *Page) appendEntry(row pgx.Row) error {
	var (
		caller   access
		heading  Heading
		opening  []byte
		editedAt time.Time
	)
	targets := append(caller.getScanTargets(), database.DecodeJSONInto(&heading), &opening, (*zeronull.Timestamptz)(&editedAt))
	if err := row.Scan(targets...); err != nil {
		return err
	}
	p.Cursor = caller.revision
	if !caller.canRead() {
		p.RemovedIDs = append(p.RemovedIDs, caller.sheetID)
		return nil
	}
	heading.TransposeSemitones = caller.getTransposition(heading.TransposeSemitones)
	p.Sheets = append(p.Sheets, Summary{
		Heading:       heading,
		ID:            caller.sheetID,
		Revision:      caller.revision,
		OwnerID:       caller.getPublicOwnerID(),
		ChoirID:       caller.choirID,
		Opening:       opening,
		ReadOnly:      !caller.canEdit(),
		CanDelete:     caller.canDelete(),
		LostVersionID: caller.lostVersionID,
		UpdatedAt:     editedAt.UTC(),
	})
	return nil
}
