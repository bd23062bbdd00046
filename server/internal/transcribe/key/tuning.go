package key

import "dohray/server/internal/transcribe/prior"

// Standard deviations of a typical amateur's intonation, in semitones.
const (
	// noteErrorSemitones affects one note only.
	noteErrorSemitones = 0.15
	// shortNoteErrorSemitoneSec, divided by the note's duration, adds to that error.
	shortNoteErrorSemitoneSec = 0.06
	// A misjudged interval displaces the next few notes too, and a wide interval more so.
	intervalErrorSemitones = 0.12
	intervalErrorRatio     = 0.04
	// driftSemitones moves doh for good, between two notes of a part.
	driftSemitones = 0.08
)

// displacementDecay is the share of a displacement that is left at the next note.
const displacementDecay = 0.6

// tuning is a Kalman filter over the performer's doh, as a fractional MIDI pitch, and over
// the present displacement from it.
type tuning struct {
	doh, displacement                             float64
	dohVariance, covariance, displacementVariance float64
	errorScale                                    prior.ErrorScale
}

func square(value float64) float64 {
	return value * value
}

func computeNoteVariance(durationSec float64) float64 {
	return square(noteErrorSemitones) + square(shortNoteErrorSemitoneSec/durationSec)
}

// newTuning doubles the first note's error, because a singer is still finding the key.
func newTuning(doh, noteVariance float64) tuning {
	return tuning{doh: doh, dohVariance: 4 * noteVariance}
}

// predict advances the filter over a written interval. The parts of a choir hold each other
// in tune, and do not share displacements.
func (tuning *tuning) predict(interval, partCount int) {
	decay := displacementDecay
	if partCount > 1 {
		decay = 0
	}
	tuning.displacement *= decay
	tuning.covariance *= decay
	tuning.displacementVariance *= square(decay)
	tuning.displacementVariance += square(intervalErrorSemitones) + square(intervalErrorRatio*float64(interval))
	tuning.dohVariance += square(driftSemitones / float64(partCount))
}

// correct updates the filter with the doh that one note implies, and returns the cost of that note's error.
func (tuning *tuning) correct(impliedDoh, noteVariance float64) float64 {
	deviation := impliedDoh - tuning.doh - tuning.displacement
	dohShare, displacementShare := tuning.dohVariance+tuning.covariance, tuning.displacementVariance+tuning.covariance
	typicalVariance := dohShare + displacementShare + noteVariance
	variance := typicalVariance * tuning.errorScale.Value()
	weight := min(1, prior.ComputeInlierWeight(deviation, variance)) / typicalVariance

	tuning.doh += weight * dohShare * deviation
	tuning.displacement += weight * displacementShare * deviation
	tuning.dohVariance -= weight * square(dohShare)
	tuning.covariance -= weight * dohShare * displacementShare
	tuning.displacementVariance -= weight * square(displacementShare)
	tuning.errorScale = tuning.errorScale.AddError(deviation, typicalVariance)
	return prior.ComputeErrorCost(deviation, variance)
}
