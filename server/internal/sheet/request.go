package sheet

import (
	"context"

	"github.com/google/uuid"

	"dohray/server/internal/database"
)

// deviceRequest is what an edit or a deletion finds once it has locked its sheet.
type deviceRequest struct {
	caller *access
	// row is empty unless the caller can read it.
	row sheetRow
	// isNew is false for a request that is repeated or has been overtaken.
	isNew bool
	// revision is above that of every existing copy of the sheet.
	revision int64
}

// beginRequest records the device's sequence number and locks the sheet. The first
// of these serialises one device's requests even while the sheet has no row to lock.
func (s *Service) beginRequest(ctx context.Context, userID, sheetID, deviceID uuid.UUID, sequence int64) (request deviceRequest, err error) {
	s.DB.QueueQuery(ctx, database.ScanInto(&request.isNew), `
		INSERT INTO edit_sequences (user_id, sheet_id, device_id, sequence) VALUES ($1, $2, $3, $4)
		ON CONFLICT (user_id, sheet_id, device_id) DO UPDATE SET sequence = excluded.sequence, received_at = excluded.received_at
		WHERE edit_sequences.sequence < excluded.sequence RETURNING true`, userID, sheetID, deviceID, sequence)
	s.lockSheet(ctx, sheetID)
	s.DB.QueueQuery(ctx, database.ScanInto(&request.revision), "SELECT nextval('revisions')")
	request.caller, request.row, err = s.findSheet(ctx, userID, sheetID)
	return request, err
}
