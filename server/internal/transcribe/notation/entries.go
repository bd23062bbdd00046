package notation

import (
	"cmp"
	"math"
	"slices"

	"dohray/server/internal/transcribe/performance"
)

const (
	// Onsets of two parts within this time are taken to be meant together, and measure the asynchrony.
	maxAsynchronySec = 0.2
	// The time resolution is a multiple of the mean asynchrony, but under half of a typical note.
	resolutionPerAsynchrony = 5
	maxResolutionRatio      = 0.45
	maxResolutionSec        = 0.32

	samePitchSemitones = 0.7
	// A note with a voiced consonant counts as starting this far through the consonant.
	consonantShare = 0.4
	// Two parts share a short note when its onset and the next agree within this time.
	sharedOnsetToleranceSec = 0.07
)

// partEvent is a note of one part.
type partEvent struct {
	performance.NoteEvent
	partIndex int
	// entrySec is the time that is aligned with the pulse. A voiced consonant starts before it.
	entrySec float64
}

// estimateResolutionSec returns the time over which the onsets of one chord scatter in this
// performance. It is 0 for one part.
func estimateResolutionSec(parts []performance.Part) float64 {
	return min(resolutionPerAsynchrony*measureAsynchronySec(parts), maxResolutionRatio*findTypicalNoteSec(parts), maxResolutionSec)
}

func measureAsynchronySec(parts []performance.Part) float64 {
	sumSec, count := 0.0, 0
	for index, part := range parts {
		for _, other := range parts[:index] {
			for _, event := range part.Events {
				if distanceSec := measureOnsetDistanceSec(other, event.OnsetSec); distanceSec < maxAsynchronySec {
					sumSec, count = sumSec+distanceSec, count+1
				}
			}
		}
	}
	return sumSec / float64(max(1, count))
}

// measureOnsetDistanceSec returns the time between timeSec and the nearest onset of part.
func measureOnsetDistanceSec(part performance.Part, timeSec float64) float64 {
	index, _ := slices.BinarySearchFunc(part.Events, timeSec, func(event performance.NoteEvent, timeSec float64) int {
		return cmp.Compare(event.OnsetSec, timeSec)
	})
	before, after := part.Events[max(0, index-1)], part.Events[min(index, len(part.Events)-1)]
	return min(math.Abs(timeSec-before.OnsetSec), math.Abs(after.OnsetSec-timeSec))
}

// findTypicalNoteSec returns the median duration, weighted by duration so that fragments barely count.
func findTypicalNoteSec(parts []performance.Part) float64 {
	var durations []float64
	remainingSec := 0.0
	for _, part := range parts {
		for _, event := range part.Events {
			durations = append(durations, event.DurationSec())
			remainingSec += event.DurationSec() / 2
		}
	}
	slices.Sort(durations)
	index := 0
	for ; remainingSec > durations[index]; index++ {
		remainingSec -= durations[index]
	}
	return durations[index]
}

// listEntries returns the notes of all parts in order of entrySec. It joins each voiced
// consonant, which the detector reports as a short note, to its vowel.
func listEntries(parts []performance.Part, resolutionSec float64) []partEvent {
	var entries []partEvent
	for partIndex, part := range parts {
		for index := 0; index < len(part.Events); index++ {
			entry := partEvent{part.Events[index], partIndex, part.Events[index].OnsetSec}
			if index+1 < len(part.Events) && isConsonant(entry.NoteEvent, part.Events[index+1], parts, resolutionSec) {
				index++
				entry.appendVowel(part.Events[index])
			}
			entries = append(entries, entry)
		}
	}
	slices.SortStableFunc(entries, func(left, right partEvent) int { return cmp.Compare(left.entrySec, right.entrySec) })
	return entries
}

// isConsonant reports whether event is a brief start of next that at least one part lacks.
func isConsonant(event, next performance.NoteEvent, parts []performance.Part, resolutionSec float64) bool {
	lacksEvent := func(part performance.Part) bool {
		return max(measureOnsetDistanceSec(part, event.OnsetSec), measureOnsetDistanceSec(part, next.OnsetSec)) > sharedOnsetToleranceSec
	}
	return next.OnsetSec-event.OnsetSec < resolutionSec &&
		math.Abs(next.MIDIPitch-event.MIDIPitch) < samePitchSemitones &&
		slices.ContainsFunc(parts, lacksEvent)
}

func (event *partEvent) appendVowel(vowel performance.NoteEvent) {
	event.entrySec += consonantShare * (vowel.OnsetSec - event.OnsetSec)
	event.OffsetSec, event.MIDIPitch, event.Confidence = vowel.OffsetSec, vowel.MIDIPitch, vowel.Confidence
	event.FalseOnsetProbability *= vowel.FalseOnsetProbability
}
