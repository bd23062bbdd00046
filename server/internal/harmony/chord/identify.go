package chord

import "math"

// missingMemberCosts is indexed by Member. Hymn settings often omit the fifth.
var missingMemberCosts = [...]float64{1.2, 0.6, 0.25, 1.2}

const (
	// seventhCost keeps a brief passing seventh from renaming a triad.
	seventhCost = 0.3
	// Among chords that fit equally, a diatonic one in root position is the likeliest.
	inversionCost = 0.05
	chromaticCost = 0.02
)

var isDiatonic = [12]bool{0: true, 2: true, 4: true, 5: true, 7: true, 9: true, 11: true}

// IsDiatonic reports whether degree belongs to the scale of doh.
func IsDiatonic(degree int) bool {
	return isDiatonic[degree]
}

// Identify returns the chord over bassDegree that best explains voiceCounts, which holds
// the mean number of voices on each degree.
func Identify(voiceCounts [12]float64, bassDegree int) Chord {
	var best Chord
	bestFit := math.Inf(-1)
	for quality, intervals := range intervalsByQuality {
		for bass, interval := range intervals {
			candidate := Chord{RootDegree: (bassDegree - interval + 12) % 12, Quality: Quality(quality), Bass: Member(bass)}
			if fit := candidate.computeFit(voiceCounts); fit > bestFit {
				best, bestFit = candidate, fit
			}
		}
	}
	return best
}

func (chord Chord) computeFit(voiceCounts [12]float64) float64 {
	fit := -inversionCost * float64(chord.Bass)
	if chord.HasSeventh() {
		fit -= seventhCost
	}
	for member, interval := range intervalsByQuality[chord.Quality] {
		degree := (chord.RootDegree + interval) % 12
		fit += voiceCounts[degree]
		if voiceCounts[degree] == 0 {
			fit -= missingMemberCosts[member]
		}
		if !isDiatonic[degree] {
			fit -= chromaticCost
		}
	}
	return fit
}
