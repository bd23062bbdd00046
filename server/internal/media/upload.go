package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dohray/server/internal/apierror"
	"dohray/server/internal/database"
)

const (
	// ChunkSizeBytes is small, so that a dropped connection loses little.
	ChunkSizeBytes = 256 << 10

	uploadIdleLifetime    = 7 * 24 * time.Hour
	maxPendingUploadCount = 50
	maxPendingUploadBytes = 1 << 30
)

// Upload is the progress of a chunked upload.
type Upload struct {
	Key                uuid.UUID
	SizeBytes          int64
	ReceivedChunkCount int
}

// CountChunks returns the number of chunks in the complete upload.
func (u Upload) CountChunks() int {
	return int((u.SizeBytes + ChunkSizeBytes - 1) / ChunkSizeBytes)
}

// StartUpload creates the upload, or returns the progress of an existing one.
func (s *Service) StartUpload(ctx context.Context, userID, key uuid.UUID, sizeBytes int64) (Upload, error) {
	if key == uuid.Nil {
		return Upload{}, apierror.New(apierror.InvalidRequest, "mediaKey must not be the nil UUID")
	}
	created := mediaFile{
		ID:        uuid.New(),
		UserID:    userID,
		UploadKey: database.WrapID(key),
		SizeBytes: sizeBytes,
		ExpiresAt: new(s.Now().Add(uploadIdleLifetime)),
	}
	err := s.DB.Transact(ctx, func(ctx context.Context) error {
		if err := s.checkPendingLimits(ctx, userID, key, sizeBytes); err != nil {
			return err
		}
		return s.DB.Query(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&created).Error
	})
	if err != nil {
		return Upload{}, fmt.Errorf("create upload: %w", err)
	}
	file, err := s.renewUpload(ctx, userID, key)
	if err != nil {
		return Upload{}, err
	}
	if file.SizeBytes != sizeBytes {
		return Upload{}, apierror.New(apierror.InvalidRequest, "the upload was started with sizeBytes %d", file.SizeBytes)
	}
	return file.getUpload(), nil
}

// WriteChunk stores the next chunk. A chunk that was already received is ignored.
func (s *Service) WriteChunk(ctx context.Context, userID, key uuid.UUID, index int, data []byte) (Upload, error) {
	file, err := s.renewUpload(ctx, userID, key)
	if err != nil {
		return Upload{}, err
	}
	upload := file.getUpload()
	expectedSize := min(ChunkSizeBytes, file.SizeBytes-int64(index)*ChunkSizeBytes)
	switch {
	case index < upload.ReceivedChunkCount:
		return upload, nil
	case index >= upload.CountChunks():
		return Upload{}, apierror.New(apierror.InvalidRequest, "the upload has only %d chunks", upload.CountChunks())
	case index > upload.ReceivedChunkCount:
		return Upload{}, apierror.New(apierror.ChunkOutOfOrder, "the next chunkIndex is %d", upload.ReceivedChunkCount)
	case int64(len(data)) != expectedSize:
		return Upload{}, apierror.New(apierror.InvalidRequest, "chunk %d has %d bytes, expected %d", index, len(data), expectedSize)
	}
	if err := s.appendObject(ctx, file.ID, index, data); err != nil {
		return Upload{}, err
	}
	upload.ReceivedChunkCount++
	return upload, nil
}

// DeleteUpload abandons an upload, if the user has one with the key.
func (s *Service) DeleteUpload(ctx context.Context, userID, key uuid.UUID) error {
	return s.expireFiles(s.selectFiles(ctx).Where("user_id = ? AND upload_key = ?", userID, key))
}

// ClaimUpload turns a complete upload into a file that lasts until Delete, and
// returns its id. It requires a transaction.
func (s *Service) ClaimUpload(ctx context.Context, userID, key uuid.UUID) (uuid.UUID, error) {
	var file mediaFile
	err := s.DB.Query(ctx).Clauses(database.RowLock).Take(&file, "user_id = ? AND upload_key = ?", userID, key).Error
	if errors.Is(err, gorm.ErrRecordNotFound) || file.ReceivedChunkCount < file.getUpload().CountChunks() {
		return uuid.Nil, apierror.New(apierror.UploadIncomplete, "mediaKey %s is not a complete, unused upload", key)
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("find upload: %w", err)
	}
	return file.ID, s.DB.Query(ctx).Model(&file).Updates(map[string]any{"upload_key": nil, "expires_at": nil}).Error
}

// renewUpload postpones the upload's expiry and returns its row.
func (s *Service) renewUpload(ctx context.Context, userID, key uuid.UUID) (mediaFile, error) {
	var file mediaFile
	result := s.DB.Query(ctx).Model(&file).Clauses(clause.Returning{}).
		Where("user_id = ? AND upload_key = ?", userID, key).Update("expires_at", s.Now().Add(uploadIdleLifetime))
	if result.Error == nil && result.RowsAffected == 0 {
		return mediaFile{}, apierror.New(apierror.NotFound, "upload %s does not exist", key)
	}
	return file, result.Error
}

func (s *Service) checkPendingLimits(ctx context.Context, userID, key uuid.UUID, sizeBytes int64) error {
	if err := s.DB.LockUser(ctx, userID); err != nil {
		return err
	}
	var others struct{ FileCount, TotalBytes int64 }
	err := s.selectFiles(ctx).Select("count(*) AS file_count, coalesce(sum(size_bytes), 0) AS total_bytes").
		Where("user_id = ? AND upload_key <> ?", userID, key).Scan(&others).Error
	if err != nil {
		return fmt.Errorf("count pending uploads: %w", err)
	}
	if others.FileCount >= maxPendingUploadCount || others.TotalBytes+sizeBytes > maxPendingUploadBytes {
		return apierror.New(apierror.UploadLimitReached, "pending uploads are limited to %d files and %d bytes",
			maxPendingUploadCount, maxPendingUploadBytes)
	}
	return nil
}

func (f mediaFile) getUpload() Upload {
	return Upload{Key: f.UploadKey.UUID, SizeBytes: f.SizeBytes, ReceivedChunkCount: f.ReceivedChunkCount}
}
