package media

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/blob"

	"dohray/server/internal/apierror"
)

const unattachedRecordingLifetime = time.Hour

// CreateRecording stores a compressed excerpt as one object and returns its id.
// The recording expires unless KeepRecording follows, so a crash leaves nothing.
func (s *Service) CreateRecording(ctx context.Context, userID uuid.UUID, data []byte) (uuid.UUID, error) {
	file := mediaFile{
		ID:        uuid.New(),
		UserID:    userID,
		SizeBytes: int64(len(data)),
		ExpiresAt: new(s.Now().Add(unattachedRecordingLifetime)),
	}
	if err := s.DB.Query(ctx).Create(&file).Error; err != nil {
		return uuid.Nil, fmt.Errorf("create recording: %w", err)
	}
	return file.ID, s.appendObject(ctx, file.ID, 0, data)
}

// KeepRecording makes the recording last until Delete.
func (s *Service) KeepRecording(ctx context.Context, recordingID uuid.UUID) error {
	return s.selectFiles(ctx).Where("id = ?", recordingID).Update("expires_at", nil).Error
}

// OpenRecording returns a reader that the caller closes.
func (s *Service) OpenRecording(ctx context.Context, recordingID uuid.UUID) (*blob.Reader, error) {
	reader, err := s.Bucket.NewReader(ctx, getObjectKey(recordingID, 0), nil)
	if err != nil {
		return nil, apierror.Wrap(apierror.StorageUnavailable, "the recording could not be read", err)
	}
	return reader, nil
}
