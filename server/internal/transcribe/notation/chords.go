package notation

import (
	"cmp"
	"math"
	"slices"

	"dohray/server/internal/transcribe/performance"
	"dohray/server/internal/transcribe/rhythm"
)

const (
	// A note joins a chord when it starts within this time of the chord's mean onset.
	maxChordSpreadSec = 0.12
	// Two chords of different parts are one ragged chord within this multiple of the time resolution.
	raggedSpreadRatio = 1.2
	// A chord this soon after the previous one may end a scoop or a grace note.
	// Within one syllable, the time is doubled.
	maxOrnamentSec      = 0.1
	ornamentProbability = 0.5

	// These apply to several parts. Each part that a chord has beyond the mean adds accentPerPart.
	accentPerPart = 1.0
	// The odds that a chord starts a bar are this, plus its notes' total duration relative to the mean.
	minBarOdds = 0.25
	// partSpreadSec is the standard deviation of one part's entry. It grows with the time since the last chord.
	partSpreadSec   = 0.04
	waitSpreadRatio = 0.1
	// An onset of one part alone is spurious with this probability, plus a share of its detector's doubt.
	loneOnsetProbability = 0.2
	loneDoubtShare       = 0.5
	// An onset right beside another is spurious with this probability, times strayFactorPerPart for
	// each further part. It falls with the distance, whose scale is a multiple of the time resolution.
	strayOnsetProbability = 0.9
	strayFactorPerPart    = 0.8
	straySpreadRatio      = 1.2
)

// chord holds the notes that start together. In a solo, every note is its own chord.
type chord struct {
	rhythm.Onset
	members []partEvent
}

func (chord *chord) hasPartOf(event partEvent) bool {
	return slices.ContainsFunc(chord.members, func(member partEvent) bool { return member.partIndex == event.partIndex })
}

func (chord *chord) add(event partEvent) {
	chord.members = append(chord.members, event)
	chord.TimeSec += (event.entrySec - chord.TimeSec) / float64(len(chord.members))
	chord.MIDIPitch = max(chord.MIDIPitch, event.MIDIPitch)
	chord.ReleaseSec = max(chord.ReleaseSec, event.OffsetSec)
}

func groupChords(parts []performance.Part) []*chord {
	resolutionSec := estimateResolutionSec(parts)
	events := listEntries(parts, resolutionSec)
	latest := &chord{}
	chords := []*chord{latest}
	for index, event := range events {
		if index > 0 && (latest.hasPartOf(event) || event.entrySec-latest.TimeSec > maxChordSpreadSec) {
			latest = &chord{Onset: rhythm.Onset{ReleaseSec: latest.ReleaseSec}}
			chords = append(chords, latest)
		}
		latest.add(event)
	}
	if len(parts) > 1 {
		chords = mergeRaggedChords(chords, raggedSpreadRatio*resolutionSec)
		weighChords(chords, len(events))
		accentLongChords(chords)
		markStrayOnsets(chords, len(parts), straySpreadRatio*resolutionSec)
	}
	for index := 1; index < len(chords); index++ {
		markDoubtfulOnset(chords[index-1], chords[index])
	}
	return chords
}

// mergeRaggedChords joins consecutive chords that have no part in common, the closest pair first.
func mergeRaggedChords(chords []*chord, maxDistanceSec float64) []*chord {
	for {
		closestIndex, closestSec := 0, maxDistanceSec
		for index := 1; index < len(chords); index++ {
			first, second := chords[index-1], chords[index]
			if distanceSec := second.TimeSec - first.TimeSec; distanceSec < closestSec && !slices.ContainsFunc(second.members, first.hasPartOf) {
				closestIndex, closestSec = index, distanceSec
			}
		}
		if closestIndex == 0 {
			return chords
		}
		for _, member := range chords[closestIndex].members {
			chords[closestIndex-1].add(member)
		}
		chords = slices.Delete(chords, closestIndex, closestIndex+1)
	}
}

// weighChords trusts an onset of several parts more than an onset of one, and expects it on a beat.
func weighChords(chords []*chord, eventCount int) {
	meanSize := float64(eventCount) / float64(len(chords))
	for index, chord := range chords {
		waitSec := chord.TimeSec - chords[max(0, index-1)].TimeSec
		size := float64(len(chord.members))
		chord.Accent = accentPerPart * (size - meanSize)
		chord.SpreadSec = partSpreadSec/math.Sqrt(size) + waitSpreadRatio*waitSec
		if len(chord.members) == 1 {
			chord.SpuriousProbability = loneOnsetProbability + loneDoubtShare*(1-chord.members[0].Confidence)
		}
	}
}

// accentLongChords expects a bar to start where several parts start long notes. The merged
// onsets do not show those lengths while another part moves.
func accentLongChords(chords []*chord) {
	totalsSec, meanSec := make([]float64, len(chords)), 0.0
	for index, chord := range chords {
		for _, member := range chord.members {
			totalsSec[index] += member.DurationSec()
		}
		meanSec += totalsSec[index] / float64(len(chords))
	}
	for index, chord := range chords {
		chord.BarAccent = math.Log(minBarOdds + totalsSec[index]/meanSec)
	}
}

// markStrayOnsets doubts each chord that is within about spreadSec of its nearest neighbour,
// unless every part sings both.
func markStrayOnsets(chords []*chord, partCount int, spreadSec float64) {
	for index := 1; index < len(chords); index++ {
		chord, nearest := chords[index], chords[index-1]
		if index+1 < len(chords) && chords[index+1].TimeSec-chord.TimeSec < chord.TimeSec-nearest.TimeSec {
			nearest = chords[index+1]
		}
		if len(chord.members) == partCount && len(nearest.members) == partCount {
			continue
		}
		relativeDistance := (nearest.TimeSec - chord.TimeSec) / spreadSec
		closeness := math.Exp(-relativeDistance * relativeDistance / 2)
		probability := strayOnsetProbability * math.Pow(strayFactorPerPart, float64(len(chord.members)-1)) * closeness
		chord.SpuriousProbability += (1 - chord.SpuriousProbability) * probability
	}
}

// markDoubtfulOnset lets the rhythm decoder decide whether two consecutive chords are really one.
func markDoubtfulOnset(first, second *chord) {
	clearest := slices.MinFunc(second.members, func(left, right partEvent) int {
		return cmp.Compare(left.FalseOnsetProbability, right.FalseOnsetProbability)
	})
	second.SpuriousProbability = max(second.SpuriousProbability, clearest.FalseOnsetProbability)
	if second.TimeSec-first.TimeSec < maxOrnamentSec*(1+clearest.MelismaProbability) {
		second.SpuriousProbability = ornamentProbability
	}
}
