package job

import (
	"context"
	"errors"
	"os"
	"path/filepath"
	"time"
)

const failedJobLifetime = 30 * 24 * time.Hour

// PurgeFailed deletes old failed jobs. They were refunded, so no quota limits their number.
func (s *Service) PurgeFailed(ctx context.Context) error {
	return s.DB.Query(ctx).Delete(&Job{}, "state = ? AND created_at <= ?", Failed, s.Now().Add(-failedJobLifetime)).Error
}

// RemoveAbandonedFiles deletes the audio that killed workers left on this machine.
func RemoveAbandonedFiles(context.Context) error {
	directories, err := filepath.Glob(filepath.Join(os.TempDir(), workDirectoryPattern))
	for _, directory := range directories {
		if info, statErr := os.Stat(directory); statErr == nil && time.Since(info.ModTime()) > attemptTimeout {
			err = errors.Join(err, os.RemoveAll(directory))
		}
	}
	return err
}
