package rhythm

import "dohray/server/internal/transcribe/prior"

// Standard deviations of a typical amateur's timing.
const (
	// onsetJitterSec displaces one onset and leaves the pulse where it was.
	onsetJitterSec = 0.017
	// lengthErrorRatio stretches one note, and so shifts every later onset.
	lengthErrorRatio = 0.085
	// tempoChangeRatio is the relative change of tempo over one second.
	tempoChangeRatio = 0.012
	// openingTempoErrorRatio is the uncertainty of each opening tempo that the search tries.
	openingTempoErrorRatio = 0.12
)

// minStepSec keeps the tempo finite whatever the onsets are.
const minStepSec = 0.01

// timingErrors has heavy tails, so that one misplaced onset does not decide a reading.
var timingErrors = prior.NewStudentT(5)

// clock is a Kalman filter over the performer's pulse: the time of the latest onset and the tempo.
type clock struct {
	timeSec, stepSec                       float64
	timeVariance, covariance, stepVariance float64
	errorScale                             prior.ErrorScale
}

func square(value float64) float64 {
	return value * value
}

func newClock(onsetSec, stepSec float64) clock {
	return clock{stepSec: stepSec, stepVariance: square(openingTempoErrorRatio * stepSec)}.restart(onsetSec)
}

// predict advances the clock by a written length.
func (clock clock) predict(steps float64) clock {
	lengthSec := steps * clock.stepSec
	clock.timeSec += lengthSec
	clock.timeVariance += steps*(2*clock.covariance+steps*clock.stepVariance) + square(lengthErrorRatio*lengthSec)
	clock.covariance += steps * clock.stepVariance
	clock.stepVariance += square(tempoChangeRatio*clock.stepSec) * lengthSec
	return clock
}

// delay postpones the predicted onset by delaySec, with a standard deviation of spreadSec.
func (clock clock) delay(delaySec, spreadSec float64) clock {
	clock.timeSec += delaySec
	clock.timeVariance += square(spreadSec) / clock.errorScale.Value()
	return clock
}

func (clock *clock) getTypicalVariance(onset *Onset) float64 {
	return clock.timeVariance + square(onsetJitterSec) + square(onset.SpreadSec)
}

// computeOnsetDensity returns the probability density of onset's time under the predicted clock.
func (clock *clock) computeOnsetDensity(onset *Onset) float64 {
	return timingErrors.ComputeDensity(onset.TimeSec-clock.timeSec, clock.getTypicalVariance(onset)*clock.errorScale.Value())
}

// correct moves the predicted clock towards an observed onset. An outlier shifts the pulse
// but changes the tempo little.
func (clock clock) correct(onset *Onset) clock {
	deviation := onset.TimeSec - clock.timeSec
	typicalVariance := clock.getTypicalVariance(onset)
	variance := typicalVariance / min(1, prior.ComputeInlierWeight(deviation, typicalVariance*clock.errorScale.Value()))
	clock.timeVariance += variance - typicalVariance
	timeGain, stepGain := clock.timeVariance/variance, clock.covariance/variance

	clock.timeSec += timeGain * deviation
	clock.stepSec = max(minStepSec, clock.stepSec+stepGain*deviation)
	clock.stepVariance -= stepGain * clock.covariance
	clock.covariance *= 1 - timeGain
	clock.timeVariance *= 1 - timeGain
	clock.errorScale = clock.errorScale.AddError(deviation, typicalVariance)
	return clock
}

// restart resumes the same tempo at onsetSec, after a breath or a fermata.
func (clock clock) restart(onsetSec float64) clock {
	clock.timeSec, clock.timeVariance, clock.covariance = onsetSec, square(onsetJitterSec), 0
	return clock
}
