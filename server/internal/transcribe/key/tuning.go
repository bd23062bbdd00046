package key

import (
	"math"

	"dohray/server/internal/transcribe/prior"
)

// intonation holds the standard deviations, in semitones, of one kind of performer's errors.
type intonation struct {
	// index is the position in intonations.
	index       int
	probability float64
	// shortNoteErrorSec, divided by a note's duration, adds to noteErrorSemitones.
	shortNoteErrorSec float64
	// A misjudged interval displaces the next few notes too, and a wide interval more so.
	intervalError, intervalErrorRatio float64
	// drift moves doh for good, between two notes of a part.
	drift  float64
	errors prior.StudentT
	// maxError limits the distance between the written pitch and the rounded performed one.
	maxError int
	// accidentalFactor multiplies the probability of each note outside the scale.
	accidentalFactor float64
}

// intonations has an accurate performer, and an inaccurate one whose notes outside the scale are
// more often mistakes than accidentals.
var intonations = []*intonation{
	{
		index: 0, probability: 0.8, errors: prior.NewStudentT(15), maxError: 1, accidentalFactor: 1,
		shortNoteErrorSec: 0.04, intervalError: 0.05, drift: 0.04,
	},
	{
		index: 1, probability: 0.2, errors: prior.NewStudentT(5), maxError: 2, accidentalFactor: 0.5,
		shortNoteErrorSec: 0.06, intervalError: 0.18, intervalErrorRatio: 0.05, drift: 0.13,
	},
}

const (
	// noteErrorSemitones affects one note only.
	noteErrorSemitones = 0.18
	// Even an accurate performer has some notes that are wrong or wrongly measured.
	outlierProbability    = 0.005
	outlierErrorSemitones = 0.5
	// displacementDecay is the share of a displacement that is left at the next note.
	displacementDecay = 0.6
	// A wider interval is sung no worse, and is often an octave.
	hardestInterval = 9
	// Openings are a semitone apart, and a singer is still finding the key on the first note.
	openingDohErrorSemitones     = 0.3
	openingDisplacementSemitones = 0.3
)

// tuning is a Kalman filter over the performer's doh, as a fractional MIDI pitch, and over
// the present displacement from it.
type tuning struct {
	intonation                                    *intonation
	doh, displacement                             float64
	dohVariance, covariance, displacementVariance float64
	errorScale                                    prior.ErrorScale
}

func square(value float64) float64 {
	return value * value
}

func newTuning(intonation *intonation, doh float64) tuning {
	return tuning{
		intonation: intonation, doh: doh,
		dohVariance: square(openingDohErrorSemitones), displacementVariance: square(openingDisplacementSemitones),
	}
}

// predict advances the filter over a written interval. The parts of a choir hold each other
// in tune, and do not share displacements.
func (tuning *tuning) predict(interval, partCount int) {
	decay := displacementDecay
	if partCount > 1 {
		decay = 0
	}
	intonation, size := tuning.intonation, min(hardestInterval, math.Abs(float64(interval)))
	tuning.displacement *= decay
	tuning.covariance *= decay
	tuning.displacementVariance *= square(decay)
	tuning.displacementVariance += square(intonation.intervalError) + square(intonation.intervalErrorRatio*size)
	tuning.dohVariance += square(intonation.drift / float64(partCount))
}

// correct updates the filter with the doh that one note implies, and returns the probability
// density of that note's error.
func (tuning *tuning) correct(impliedDoh, durationSec float64) float64 {
	intonation, deviation := tuning.intonation, impliedDoh-tuning.doh-tuning.displacement
	dohShare, displacementShare := tuning.dohVariance+tuning.covariance, tuning.displacementVariance+tuning.covariance
	typicalVariance := dohShare + displacementShare + square(noteErrorSemitones) + square(intonation.shortNoteErrorSec/durationSec)
	variance := typicalVariance * tuning.errorScale.Value()
	weight := min(1, prior.ComputeInlierWeight(deviation, variance)) / typicalVariance

	tuning.doh += weight * dohShare * deviation
	tuning.displacement += weight * displacementShare * deviation
	tuning.dohVariance -= weight * square(dohShare)
	tuning.covariance -= weight * dohShare * displacementShare
	tuning.displacementVariance -= weight * square(displacementShare)
	tuning.errorScale = tuning.errorScale.AddError(deviation, typicalVariance)
	return (1-outlierProbability)*intonation.errors.ComputeDensity(deviation, variance) +
		outlierProbability*intonation.errors.ComputeDensity(deviation, square(outlierErrorSemitones))
}
