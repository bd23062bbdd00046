package rhythm

// timing is a way to perform a note.
type timing int

const (
	steadyTiming timing = iota
	// habitualTiming lengthens or shortens a cadence as the performer did the earlier ones.
	habitualTiming
	// pauseTiming stops the pulse for a breath or a hesitation.
	pauseTiming
	fermataTiming
	timingCount
)

const (
	// A cadence adds this to the probability of a pause.
	cadencePauseProbability = 0.1
	// shortNoteFactor scales the probabilities of a pause and a fermata on less than a quarter note.
	shortNoteFactor = 0.2

	// A fermata adds about fermataSec to a cadence.
	fermataSec         = 0.85
	fermataSpreadSec   = 0.36
	fermataProbability = 0.04

	// A cadence repeats habitShare of the earlier cadences' excess with this probability.
	habitProbability = 0.58
	habitShare       = 0.9
	habitSpreadRatio = 0.3
	// habitAdaptation is the weight of the latest cadence in the running mean of that excess.
	habitAdaptation = 0.6
	// A longer excess, such as a break between verses, counts as this much.
	maxHabitSec = 2.5

	// phraseTempoChangeRatio is the standard deviation of the change of tempo between phrases.
	phraseTempoChangeRatio = 0.02

	// Some amateurs even out their notes, which moves each length this share towards the median.
	levellingShare       = 0.38
	levellingProbability = 0.3
	// Levelled dotted notes resemble 6/8, so this exceeds compoundCostPerNote.
	levellingCostPerNote = 0.09
)

// performer holds what a hypothesis has learnt about the timing of this performance.
type performer struct {
	clock clock
	// cadenceExcessSec is the running mean of the time by which cadences outlast their written length.
	cadenceExcessSec float64
	levelsLengths    bool
}

// predict returns the clock at the end of a steady note of writtenLength steps.
func (performer *performer) predict(interval *interval, writtenLength int) clock {
	predicted := performer.clock.predict(float64(writtenLength))
	if performer.levelsLengths {
		lengthSec := predicted.timeSec - performer.clock.timeSec
		predicted.timeSec += levellingShare * (interval.medianSec - lengthSec)
	}
	return predicted
}

// assessTiming returns the probability density of the interval's end, and the timing that explains it best.
func (performer *performer) assessTiming(interval *interval, writtenLength int, role role) (density float64, best timing) {
	predicted := performer.predict(interval, writtenLength)
	densities := performer.listTimingProbabilities(interval, writtenLength, role)
	densities[steadyTiming] *= predicted.computeOnsetDensity(&interval.end)
	excessSec := interval.end.TimeSec - predicted.timeSec
	densities[pauseTiming] *= computePauseDensity(excessSec, interval.typicalPauseSec)
	if role == cadenceNote {
		habitual := performer.applyHabit(predicted)
		densities[habitualTiming] *= habitual.computeOnsetDensity(&interval.end)
		densities[fermataTiming] *= timingErrors.ComputeDensity(excessSec-fermataSec, square(fermataSpreadSec))
	}
	for timing := range timingCount {
		density += densities[timing]
		if densities[timing] > densities[best] {
			best = timing
		}
	}
	return density, best
}

func (performer *performer) listTimingProbabilities(interval *interval, writtenLength int, role role) [timingCount]float64 {
	pause, fermata, habit := interval.pauseProbability, 0.0, 0.0
	if role == cadenceNote {
		pause, fermata, habit = pause+cadencePauseProbability, fermataProbability, habitProbability
	}
	if writtenLength < quarterSteps {
		pause, fermata = shortNoteFactor*pause, shortNoteFactor*fermata
	}
	inTime := 1 - pause - fermata
	return [...]float64{steadyTiming: inTime * (1 - habit), habitualTiming: inTime * habit, pauseTiming: pause, fermataTiming: fermata}
}

// computePauseDensity follows a Lomax distribution, whose long tail admits a silence of any length.
func computePauseDensity(pauseSec, typicalSec float64) float64 {
	if pauseSec < 0 {
		return 0
	}
	tail := 1 + pauseSec/typicalSec/2
	return 1 / (tail * tail * tail * typicalSec)
}

func (performer *performer) applyHabit(predicted clock) clock {
	return predicted.delay(habitShare*performer.cadenceExcessSec, habitSpreadRatio*performer.cadenceExcessSec)
}

// observe moves the performer to the end of the interval.
func (performer *performer) observe(interval *interval, writtenLength int, role role, timing timing) {
	predicted := performer.predict(interval, writtenLength)
	switch timing {
	case steadyTiming:
		performer.clock = predicted.correct(&interval.end)
	case habitualTiming:
		performer.clock = performer.applyHabit(predicted).correct(&interval.end)
	default:
		performer.clock = predicted.restart(interval.end.TimeSec)
	}
	if role == cadenceNote {
		performer.clock.stepVariance += square(phraseTempoChangeRatio * performer.clock.stepSec)
		excessSec := min(maxHabitSec, interval.end.TimeSec-predicted.timeSec)
		performer.cadenceExcessSec += habitAdaptation * (excessSec - performer.cadenceExcessSec)
	}
}
