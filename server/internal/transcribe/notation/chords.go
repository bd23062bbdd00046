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
	// Two chords this close, of different parts, may be one ragged chord.
	maxRaggedSpreadSec = 0.25
	raggedProbability  = 0.7
	// A chord this soon after the previous one may end a scoop or a grace note.
	// Within one syllable, the time is doubled.
	maxOrnamentSec      = 0.1
	ornamentProbability = 0.5

	// These apply to several parts. Each part that a chord has beyond the mean adds accentPerPart.
	accentPerPart = 1.0
	// partSpreadSec is the standard deviation of one part's entry. It grows with the time since the last chord.
	partSpreadSec   = 0.04
	waitSpreadRatio = 0.1
	// An onset of one part alone is spurious with this probability, plus a share of its detector's doubt.
	loneOnsetProbability = 0.2
	loneDoubtShare       = 0.5
)

// chord holds the notes that start together. In a solo, every note is its own chord.
type chord struct {
	rhythm.Onset
	members []partEvent
}

type partEvent struct {
	performance.NoteEvent
	partIndex int
}

func (chord *chord) hasPartOf(event partEvent) bool {
	return slices.ContainsFunc(chord.members, func(member partEvent) bool { return member.partIndex == event.partIndex })
}

func (chord *chord) add(event partEvent) {
	chord.members = append(chord.members, event)
	chord.TimeSec += (event.OnsetSec - chord.TimeSec) / float64(len(chord.members))
	chord.MIDIPitch = max(chord.MIDIPitch, event.MIDIPitch)
	chord.ReleaseSec = max(chord.ReleaseSec, event.OffsetSec)
}

func groupChords(parts []performance.Part) []*chord {
	var events []partEvent
	for partIndex, part := range parts {
		for _, event := range part.Events {
			events = append(events, partEvent{event, partIndex})
		}
	}
	slices.SortStableFunc(events, func(left, right partEvent) int { return cmp.Compare(left.OnsetSec, right.OnsetSec) })

	latest := &chord{}
	chords := []*chord{latest}
	for index, event := range events {
		if index > 0 && (latest.hasPartOf(event) || event.OnsetSec-latest.TimeSec > maxChordSpreadSec) {
			latest = &chord{Onset: rhythm.Onset{ReleaseSec: latest.ReleaseSec}}
			chords = append(chords, latest)
		}
		latest.add(event)
	}
	if len(parts) > 1 {
		weighChords(chords, len(events))
	}
	for index := 1; index < len(chords); index++ {
		markDoubtfulOnset(chords[index-1], chords[index])
	}
	return chords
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

// markDoubtfulOnset lets the rhythm decoder decide whether two consecutive chords are really one.
func markDoubtfulOnset(first, second *chord) {
	clearest := slices.MinFunc(second.members, func(left, right partEvent) int {
		return cmp.Compare(left.FalseOnsetProbability, right.FalseOnsetProbability)
	})
	second.SpuriousProbability = max(second.SpuriousProbability, clearest.FalseOnsetProbability)
	distanceSec := second.TimeSec - first.TimeSec
	if distanceSec < maxOrnamentSec*(1+clearest.MelismaProbability) {
		second.SpuriousProbability = ornamentProbability
	} else if distanceSec < maxRaggedSpreadSec && !slices.ContainsFunc(second.members, first.hasPartOf) {
		if len(first.members) < len(second.members) {
			first.SpuriousProbability = raggedProbability
		} else {
			second.SpuriousProbability = raggedProbability
		}
	}
}
