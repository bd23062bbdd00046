package rhythm

import (
	"slices"

	"dohray/server/internal/transcribe/prior"
)

// A contour is the shape of three consecutive notes. It hints at their stresses: for example,
// a leap upwards tends to reach a strong beat, and a passing note to fall between two beats.

const (
	contourNoteCount = 3
	// contourWeight is under 1 because overlapping contours repeat one another's evidence.
	contourWeight = 0.35
	// A uniform distribution of contours counts as this many occurrences.
	uniformContourWeight = 50
)

// motionLimitsSemitones separates a leap down, a step down, a repetition, a step up and a leap up.
var motionLimitsSemitones = [...]float64{-2.6, -0.55, 0.55, 2.6}

const motionCount = len(motionLimitsSemitones) + 1

// listContours returns the contour that starts at each pitch but the last two.
func listContours(pitches []float64) []int {
	var contours []int
	for index := 1; index+1 < len(pitches); index++ {
		approach, _ := slices.BinarySearch(motionLimitsSemitones[:], pitches[index]-pitches[index-1])
		departure, _ := slices.BinarySearch(motionLimitsSemitones[:], pitches[index+1]-pitches[index])
		contours = append(contours, approach*motionCount+departure)
	}
	return contours
}

// computeStressCosts returns the cost of each stress on each onset, relative to its cheapest.
func computeStressCosts(onsets []Onset) [][stressCount]float64 {
	costs, pitches := make([][stressCount]float64, len(onsets)), make([]float64, len(onsets))
	for index, onset := range onsets {
		costs[index] = [...]float64{downbeatStress: -onset.BarAccent, midBarStress: -onset.BarAccent / 2, offBeatStress: onset.Accent}
		pitches[index] = onset.MIDIPitch
	}
	contours, uniform := listContours(pitches), slices.Repeat([]float64{1}, motionCount*motionCount)
	for offset := range contourNoteCount {
		for stress := range stressCount {
			contourCosts := prior.ConvertToCosts(getCounts().Estimate(formatContourContext(offset, stress), uniform, uniformContourWeight))
			for start, contour := range contours {
				costs[start+offset][stress] += contourWeight * contourCosts[contour]
			}
		}
	}
	for index := range costs {
		lowestCost := slices.Min(costs[index][:])
		for stress := range stressCount {
			costs[index][stress] -= lowestCost
		}
	}
	return costs
}
