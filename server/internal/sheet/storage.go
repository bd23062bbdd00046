package sheet

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dohray/server/internal/apierror"
)

const (
	// StorageLimitBytes holds about 17,000 four-part hymns with their words.
	StorageLimitBytes = 500_000_000
	// StorageBlockBytes is the unit in which documents are counted. Whole blocks
	// bound the number of sheets too, and spare most edits the check of the limit.
	StorageBlockBytes = 16 << 10
)

// holderColumn selects the sheets to which one limit applies.
type holderColumn string

const (
	ownerColumn holderColumn = "owner_id"
	choirColumn holderColumn = "choir_id"
)

// storageUsage counts sheets with their versions.
type storageUsage struct {
	LiveBytes    int64
	DeletedBytes int64
}

func countStorageBytes(document []byte) int64 {
	return int64(len(document)+StorageBlockBytes-1) / StorageBlockBytes * StorageBlockBytes
}

// SumUserBytes returns what the user's own sheets count towards their limit.
func (s *Service) SumUserBytes(ctx context.Context, userID uuid.UUID) (int64, error) {
	usage, err := s.measureUsage(ctx, ownerColumn, userID)
	return usage.LiveBytes, err
}

// reserveStorage fails unless the owner and the choir, each if present, can store
// addedBytes more. That stays true until the transaction of ctx ends.
func (s *Service) reserveStorage(ctx context.Context, ownerID, choirID uuid.NullUUID, addedBytes int64) error {
	if err := s.reserveForHolder(ctx, ownerColumn, ownerID, addedBytes); err != nil {
		return err
	}
	return s.reserveForHolder(ctx, choirColumn, choirID, addedBytes)
}

func (s *Service) reserveForHolder(ctx context.Context, column holderColumn, holderID uuid.NullUUID, addedBytes int64) error {
	if !holderID.Valid || addedBytes <= 0 {
		return nil
	}
	// The seed differs from that of the holder's library lock.
	s.DB.QueueExec(ctx, "SELECT pg_advisory_xact_lock(uuid_hash_extended($1, 1))", holderID)
	usage, err := s.measureUsage(ctx, column, holderID.UUID)
	freeBytes := s.MaxStorageBytes - usage.LiveBytes - addedBytes
	switch {
	case err != nil:
		return err
	case freeBytes < 0:
		return apierror.New(apierror.StorageLimitReached, "the sheets of a user or of a choir are limited to %d bytes", s.MaxStorageBytes)
	case freeBytes < usage.DeletedBytes:
		return s.purgeDeletedSheets(ctx, holderID.UUID)
	default:
		return nil
	}
}

func (s *Service) measureUsage(ctx context.Context, column holderColumn, holderID uuid.UUID) (storageUsage, error) {
	var usage storageUsage
	err := s.DB.Query(ctx).Raw(`
		SELECT coalesce(sum(storage_bytes + version_bytes) FILTER (WHERE deleted_at IS NULL), 0) AS live_bytes,
			coalesce(sum(storage_bytes + version_bytes) FILTER (WHERE deleted_at IS NOT NULL), 0) AS deleted_bytes
		FROM sheets, LATERAL (
			SELECT coalesce(sum(storage_bytes), 0) AS version_bytes FROM sheet_versions WHERE sheet_id = sheets.id
		) AS versions
		WHERE NOT frozen AND `+string(column)+` = ?`, holderID).Scan(&usage).Error
	if err != nil {
		return storageUsage{}, fmt.Errorf("measure the sheets with %s %s: %w", column, holderID, err)
	}
	return usage, nil
}
