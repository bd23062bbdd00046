// Package standin replaces outside services and slow work in development and tests.
// The production binary does not link it.
package standin

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"

	"dohray/server/internal/job"
	"dohray/server/internal/score"
)

const scriptedProgress = 0.4

// Script changes how one job runs. Every field is optional.
type Script struct {
	// Canned returns a fixed score instead of analysing the audio.
	Canned bool `json:"canned"`
	// Failure makes the job fail.
	Failure job.Failure `json:"failure"`
	// DelayMs keeps the job analysing, after any hymn offer.
	DelayMs       int                  `json:"delayMs"`
	HymnOffer     *job.HymnOffer       `json:"hymnOffer"`
	KeyCandidates []score.KeyCandidate `json:"keyCandidates"`
}

// Analyser is a job.Analyser that follows scripts.
type Analyser struct {
	// Real analyses the jobs that are not canned. If it is nil, all are.
	Real job.Analyser

	scriptsByUserID sync.Map
}

// ScriptNextJob applies the script to the user's next job.
func (a *Analyser) ScriptNextJob(userID uuid.UUID, script Script) {
	a.scriptsByUserID.Store(userID, script)
}

// Analyse implements job.Analyser.
func (a *Analyser) Analyse(ctx context.Context, running job.Job, audioPath string, reporter job.Reporter) (analysis job.Analysis, err error) {
	stored, _ := a.scriptsByUserID.LoadAndDelete(running.UserID)
	script, _ := stored.(Script)
	if err := script.run(ctx, reporter); err != nil {
		return job.Analysis{}, err
	}
	if script.Canned || a.Real == nil {
		request := running.Request
		analysis = job.Analysis{Score: CreateScore(request.SeparateParts), DurationSec: request.ExcerptEndSec - request.ExcerptStartSec}
	} else {
		analysis, err = a.Real.Analyse(ctx, running, audioPath, reporter)
	}
	if candidates := script.KeyCandidates; len(candidates) > 0 {
		analysis.Score.KeyCandidates = candidates
		analysis.Score.KeyTonic, analysis.Score.Mode = candidates[0].Tonic, candidates[0].Mode
	}
	return analysis, err
}

func (s Script) run(ctx context.Context, reporter job.Reporter) error {
	if s.HymnOffer != nil {
		offer := *s.HymnOffer
		offer.OtherTexts = append([]job.HymnText{}, offer.OtherTexts...)
		reporter.OfferHymn(ctx, offer)
	}
	if s.DelayMs > 0 {
		reporter.ReportProgress(ctx, scriptedProgress)
		select {
		case <-time.After(time.Duration(s.DelayMs) * time.Millisecond):
		case <-ctx.Done():
			return ctx.Err()
		}
	}
	if s.Failure != "" {
		return s.Failure
	}
	return nil
}
