package notes

import (
	"math"
	"slices"

	"dohray/server/internal/transcribe/pitch"
)

// Coloured noise is periodic by chance for a few frames. A recording of music has a note with
// this many frames of this periodicity.
const (
	minClearFrameCount  = 5
	minClearPeriodicity = 0.7
)

func hasClearPitch(frames []frame, segments []segment) bool {
	return slices.ContainsFunc(segments, func(segment segment) bool {
		runLength := 0
		for _, frame := range frames[segment.start:segment.end] {
			if frame.Periodicity < minClearPeriodicity {
				runLength = 0
			} else if runLength++; runLength == minClearFrameCount {
				return true
			}
		}
		return false
	})
}

const (
	// A sound this much quieter than the median note comes from the background.
	maxLevelDeficitDB = 22
	// Beyond typicalRangeSemitones from the median pitch, each semitone counts as a deficit in level.
	typicalRangeSemitones = 9
	deficitDBPerSemitone  = 1.2
)

// rejectBackground drops the sounds that are too quiet, or too far out of range, to be the performer's.
func rejectBackground(frames []frame, segments []segment) []segment {
	levels, pitches := make([]float64, len(segments)), make([]float64, len(segments))
	for index, segment := range segments {
		levels[index], pitches[index] = measurePeakLevelDB(frames, segment), segment.midiPitch
	}
	medianLevelDB, medianPitch := sortAndFindMedian(levels), sortAndFindMedian(pitches)
	return slices.DeleteFunc(segments, func(segment segment) bool {
		excessSemitones := max(0, math.Abs(segment.midiPitch-medianPitch)-typicalRangeSemitones)
		return medianLevelDB-measurePeakLevelDB(frames, segment)+deficitDBPerSemitone*excessSemitones > maxLevelDeficitDB
	})
}

func measurePeakLevelDB(frames []frame, segment segment) float64 {
	peak := frames[segment.start].levelDB
	for _, frame := range frames[segment.start:segment.end] {
		peak = max(peak, frame.levelDB)
	}
	return float64(peak)
}

// A note after a silence sounds for this share of the recording's short note, or this many frames.
const (
	minEntryShare          = 0.6
	certainEntryFrameCount = 7
)

// rejectFragments drops the brief sounds after a silence: clicks, breaths and opening consonants.
func rejectFragments(frames []frame, segments []segment) []segment {
	requiredFrameCount := min(certainEntryFrameCount, minEntryShare*measureShortNote(frames, segments))
	var kept []segment
	for index, segment := range segments {
		followsNote := index > 0 && segment.start-segments[index-1].end <= maxGapFrameCount
		if followsNote || countSoundingFrames(frames[segment.start:segment.end]) >= requiredFrameCount {
			kept = append(kept, segment)
		}
	}
	return kept
}

// countSoundingFrames returns the expected number of voiced frames that belong to a note.
func countSoundingFrames(frames []frame) float64 {
	count := 0.0
	for _, frame := range frames {
		if frame.IsVoiced() {
			count += float64(frame.sounding)
		}
	}
	return count
}

const (
	minPhraseGapSec = 0.35
	// A frame is steady within this distance of its note's pitch.
	steadySemitones = 0.6
	// A phrase is music when it has this share of steady frames, or one note that is steady for this long.
	certainSteadyShare = 0.85
	certainHoldSec     = 0.36
	// Even a wide vibrato is steady for this share of its note. Talk only crosses its median pitch.
	minNoteSteadyShare = 0.35
	// Any other phrase must hold its pitches for minHoldShare of the whole recording's
	// mean hold time, within these limits.
	minHoldShare       = 0.35
	minRequiredHoldSec = 0.06
	maxRequiredHoldSec = 0.18
)

// rejectSpeech drops what holds no pitch: talk before and after the song, and single sounds,
// such as coughs, within it. A longer unsteady phrase within the song is kept, because
// a missing phrase is harder to correct than an extra one.
func rejectSpeech(frames []frame, segments []segment) []segment {
	typicalHoldSec := measureSteadiness(frames, segments).meanHoldSec
	requiredHoldSec := min(maxRequiredHoldSec, max(minRequiredHoldSec, minHoldShare*typicalHoldSec))
	var sung, doubtful []segment
	for _, phrase := range splitPhrases(segments) {
		steadiness := measureSteadiness(frames, phrase)
		if steadiness.share >= certainSteadyShare || steadiness.longestHoldSec >= certainHoldSec || steadiness.meanHoldSec >= requiredHoldSec {
			sung, doubtful = slices.Concat(sung, doubtful, phrase), nil
		} else if len(sung) > 0 && len(phrase) > 1 {
			doubtful = append(doubtful, phrase...)
		}
	}
	return sung
}

func splitPhrases(segments []segment) [][]segment {
	var phrases [][]segment
	for index, segment := range segments {
		if index == 0 || float64(segment.start-segments[index-1].end)*pitch.FrameSec >= minPhraseGapSec {
			phrases = append(phrases, nil)
		}
		phrases[len(phrases)-1] = append(phrases[len(phrases)-1], segment)
	}
	return phrases
}

type steadiness struct {
	share, longestHoldSec float64
	// meanHoldSec is for how long the pitch of an average frame is held. An unsteady frame counts as 0.
	meanHoldSec float64
}

func measureSteadiness(frames []frame, segments []segment) steadiness {
	var totalSec, holdSum, holdSquareSum, longestHoldSec float64
	for _, segment := range segments {
		holdSec := 0.0
		for _, frame := range frames[segment.start:segment.end] {
			totalSec += pitch.FrameSec
			if math.Abs(float64(frame.MIDIPitch)-segment.midiPitch) < steadySemitones {
				holdSec += pitch.FrameSec
			}
		}
		holdSum += holdSec
		holdSquareSum += holdSec * holdSec
		if holdSec >= minNoteSteadyShare*float64(segment.countFrames())*pitch.FrameSec {
			longestHoldSec = max(longestHoldSec, holdSec)
		}
	}
	return steadiness{holdSum / totalSec, longestHoldSec, holdSquareSum / totalSec}
}
