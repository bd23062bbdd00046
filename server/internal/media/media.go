// Package media stores uploads and recordings. PostgreSQL has a row for each
// file, and the bucket holds its objects under the row's id.
package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	"gocloud.dev/gcerrors"
	"gorm.io/gorm"

	"dohray/server/internal/apierror"
	"dohray/server/internal/database"
)

const purgeBatchSize = 500

type mediaFile struct {
	ID                 uuid.UUID
	UserID             uuid.UUID
	UploadKey          uuid.NullUUID
	SizeBytes          int64
	ReceivedChunkCount int
	ExpiresAt          *time.Time
}

// Service manages media files.
type Service struct {
	DB     *database.DB
	Bucket *blob.Bucket
	Now    func() time.Time
}

// OpenBucket opens the bucket at bucketURL, or the directory if bucketURL is empty.
func OpenBucket(ctx context.Context, bucketURL, directory string) (*blob.Bucket, error) {
	if bucketURL != "" {
		return blob.OpenBucket(ctx, bucketURL)
	}
	return fileblob.OpenBucket(directory, &fileblob.Options{
		CreateDir:   true,
		DirFileMode: 0o700,
		NoTempDir:   true,
		Metadata:    fileblob.MetadataDontWrite,
	})
}

// CopyFile streams the file's content to destination.
func (s *Service) CopyFile(ctx context.Context, mediaID uuid.UUID, destination io.Writer) error {
	var file mediaFile
	if err := s.DB.Query(ctx).Take(&file, "id = ?", mediaID).Error; err != nil {
		return fmt.Errorf("find media file %s: %w", mediaID, err)
	}
	for index := range file.ReceivedChunkCount {
		if err := s.Bucket.Download(ctx, getObjectKey(mediaID, index), destination, nil); err != nil {
			return fmt.Errorf("read chunk %d of media file %s: %w", index, mediaID, err)
		}
	}
	return nil
}

// Delete leaves the file to the next PurgeExpired.
func (s *Service) Delete(ctx context.Context, mediaID uuid.UUID) error {
	return s.expireFiles(s.selectFiles(ctx).Where("id = ?", mediaID))
}

// SumUserBytes returns the size of the user's recordings and uploads.
func (s *Service) SumUserBytes(ctx context.Context, userID uuid.UUID) (int64, error) {
	var total int64
	err := s.selectFiles(ctx).Select("coalesce(sum(size_bytes), 0)").
		Where("user_id = ? AND (expires_at IS NULL OR expires_at > ?)", userID, s.Now()).Scan(&total).Error
	return total, err
}

// PurgeExpired removes deleted files, abandoned uploads and deleted users' files.
func (s *Service) PurgeExpired(ctx context.Context) error {
	// Clearing upload_key first stops an upload from resuming during its removal.
	var mediaIDs []uuid.UUID
	err := s.DB.Query(ctx).Raw(`
		UPDATE media_files SET upload_key = NULL WHERE id IN (
			SELECT id FROM media_files WHERE expires_at <= ? OR user_id IS NULL LIMIT ? FOR UPDATE SKIP LOCKED
		) RETURNING id`, s.Now(), purgeBatchSize).Scan(&mediaIDs).Error
	if err != nil {
		return fmt.Errorf("find expired media: %w", err)
	}
	for _, mediaID := range mediaIDs {
		err = errors.Join(err, s.purgeFile(ctx, mediaID))
	}
	return err
}

// purgeFile lists the objects, because a crashed writer leaves uncounted ones.
func (s *Service) purgeFile(ctx context.Context, mediaID uuid.UUID) error {
	objects := s.Bucket.List(&blob.ListOptions{Prefix: getObjectPrefix(mediaID)})
	for {
		object, err := objects.Next(ctx)
		if errors.Is(err, io.EOF) {
			return s.DB.Query(ctx).Delete(&mediaFile{ID: mediaID}).Error
		}
		if err == nil {
			err = s.deleteObject(ctx, object.Key)
		}
		if err != nil {
			return fmt.Errorf("purge media file %s: %w", mediaID, err)
		}
	}
}

// appendObject writes the object at index and counts it. If the file was deleted
// in the meantime, it removes the object again.
func (s *Service) appendObject(ctx context.Context, mediaID uuid.UUID, index int, data []byte) error {
	key := getObjectKey(mediaID, index)
	options := &blob.WriterOptions{ContentType: "application/octet-stream"}
	if err := s.Bucket.WriteAll(ctx, key, data, options); err != nil {
		return apierror.Wrap(apierror.StorageUnavailable, "the media store refused the write", err)
	}
	result := s.selectFiles(ctx).Where("id = ? AND user_id IS NOT NULL AND (expires_at IS NULL OR expires_at > ?)", mediaID, s.Now()).
		Update("received_chunk_count", gorm.Expr("greatest(received_chunk_count, ?)", index+1))
	if result.Error != nil || result.RowsAffected > 0 {
		return result.Error
	}
	return errors.Join(apierror.New(apierror.NotFound, "the media file was deleted"), s.deleteObject(ctx, key))
}

func (s *Service) deleteObject(ctx context.Context, key string) error {
	err := s.Bucket.Delete(ctx, key)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil
	}
	return err
}

func (s *Service) selectFiles(ctx context.Context) *gorm.DB {
	return s.DB.Query(ctx).Model(&mediaFile{})
}

func (s *Service) expireFiles(files *gorm.DB) error {
	return files.Updates(map[string]any{"upload_key": nil, "expires_at": s.Now()}).Error
}

// getObjectPrefix spreads objects over 256 directories, which the directory driver
// never has to remove.
func getObjectPrefix(mediaID uuid.UUID) string {
	return fmt.Sprintf("%02x/%s.", mediaID[0], mediaID)
}

func getObjectKey(mediaID uuid.UUID, index int) string {
	return getObjectPrefix(mediaID) + strconv.Itoa(index)
}
