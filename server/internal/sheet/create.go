package sheet

import (
	"context"

	"github.com/google/uuid"
)

func (s *Service) createSheet(ctx context.Context, row sheetRow) (sheetRow, error) {
	encoded, err := s.prepareNewRow(&row)
	if err != nil {
		return sheetRow{}, err
	}
	if err := s.reserveStorage(ctx, row.OwnerID, row.ChoirID, countStorageBytes(encoded.content)); err != nil {
		return sheetRow{}, err
	}
	return row, s.insertSheet(ctx, row, encoded)
}

// prepareNewRow validates the row's content and completes the row.
func (s *Service) prepareNewRow(row *sheetRow) (encodedRow, error) {
	if err := ValidateScore(row.Content.Score); err != nil {
		return encodedRow{}, err
	}
	row.Stamps, row.EditedAt = map[Field]stamp{}, s.getCurrentTime()
	return row.encodeColumns()
}

// insertSheet stores the row and adds it to its readers' libraries.
func (s *Service) insertSheet(ctx context.Context, row sheetRow, encoded encodedRow) error {
	s.insertRow(ctx, row, encoded)
	if row.ChoirID.Valid {
		return s.grantToChoir(ctx, row.ChoirID.UUID, row.ID)
	}
	return s.grantAccess(ctx, []uuid.UUID{row.OwnerID.UUID}, row.ID)
}
