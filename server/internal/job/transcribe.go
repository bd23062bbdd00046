package job

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"path/filepath"
	"runtime/debug"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"dohray/server/internal/apierror"
	"dohray/server/internal/audio"
	"dohray/server/internal/database"
	"dohray/server/internal/sheet"
	"dohray/server/internal/sheet/format"
)

// workDirectoryPattern names the temporary directory of an attempt.
const workDirectoryPattern = "dohray-job-*"

func buildContent(request Request, analysis Analysis) sheet.Content {
	return sheet.Content{
		Score:           analysis.Score,
		FormatVersion:   format.Version,
		Title:           request.Title,
		Source:          request.Source,
		SourceURL:       request.SourceURL,
		ExcerptStartSec: request.ExcerptStartSec,
		ExcerptEndSec:   request.ExcerptStartSec + analysis.DurationSec,
	}
}

func (a *attempt) transcribeAudio(ctx context.Context) (sheet.Transcription, error) {
	directory, err := os.MkdirTemp("", workDirectoryPattern)
	if err != nil {
		return sheet.Transcription{}, err
	}
	defer os.RemoveAll(directory)
	sourcePath, excerptPath := filepath.Join(directory, "source"), filepath.Join(directory, "excerpt")
	if err := a.fetchSource(ctx, sourcePath); err != nil {
		return sheet.Transcription{}, err
	}

	// Encoding takes longer than most analyses, so the two run side by side.
	request := a.job.Request
	var encoder errgroup.Group
	if !request.IsLink() {
		encoder.Go(func() error { return audio.EncodeExcerpt(ctx, sourcePath, request.GetWindow(), excerptPath) })
	}
	analysis, err := a.analyseSource(ctx, sourcePath)
	recordingErr := encoder.Wait()
	if err != nil {
		return sheet.Transcription{}, err
	}

	transcription := sheet.Transcription{
		SheetID:  a.job.SheetID,
		OwnerID:  a.job.UserID,
		ForChoir: request.ForChoir,
		Content:  buildContent(request, analysis),
	}
	if !request.IsLink() && recordingErr == nil {
		transcription.RecordingID, recordingErr = a.storeRecording(ctx, excerptPath)
	}
	if recordingErr != nil {
		slog.ErrorContext(ctx, "sheet is delivered without its recording", "jobId", a.job.ID, "error", recordingErr)
	}
	return transcription, nil
}

func (a *attempt) fetchSource(ctx context.Context, outputPath string) error {
	if !a.job.Request.IsLink() {
		file, err := os.Create(outputPath)
		if err != nil {
			return err
		}
		return errors.Join(a.worker.Jobs.Media.CopyFile(ctx, a.job.MediaID.UUID, file), file.Close())
	}
	err := a.worker.Links.DownloadAudio(ctx, a.job.Request.SourceURL, outputPath)
	if apierror.HasCode(err, apierror.LinkUnreadable) {
		return errors.Join(LinkUnreadable, err)
	}
	if err == nil {
		a.ReportProgress(ctx, 0)
	}
	return err
}

// analyseSource turns a panic into a final failure, since the same audio would
// cause it again.
func (a *attempt) analyseSource(ctx context.Context, sourcePath string) (analysis Analysis, err error) {
	defer func() {
		if value := recover(); value != nil {
			slog.ErrorContext(ctx, "analysis panicked", "jobId", a.job.ID, "panic", value, "stack", string(debug.Stack()))
			err = AnalysisFailed
		}
	}()
	return a.worker.Analyser.Analyse(ctx, a.job, sourcePath, a)
}

func (a *attempt) storeRecording(ctx context.Context, excerptPath string) (uuid.NullUUID, error) {
	data, err := os.ReadFile(excerptPath)
	if err != nil {
		return uuid.NullUUID{}, err
	}
	recordingID, err := a.worker.Jobs.Media.CreateRecording(ctx, a.job.UserID, data)
	if err != nil {
		return uuid.NullUUID{}, err
	}
	return database.WrapID(recordingID), nil
}
