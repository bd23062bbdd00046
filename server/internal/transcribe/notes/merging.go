package notes

import (
	"math"
	"slices"
)

// The evidence for a boundary between two segments is a sum of log odds: the network's own,
// one for the step in pitch, and one against a note that is short for this recording.
const (
	// pitchStepWeight grows from a step of minStepSemitones to its full value at a semitone.
	pitchStepWeight  = 1.5
	minStepSemitones = 0.2
	// shortnessWeight multiplies the logarithm of the shorter segment's share of the usual minimum.
	shortnessWeight = 2.5
	// The usual minimum is the length at shortNoteQuantile of the clear notes, less shortNoteMargin
	// frames, times shortNoteShare. The margin lets a quick song keep its ornaments.
	shortNoteQuantile = 0.3
	shortNoteShare    = 1.2
	shortNoteMargin   = 6
	minClearOnset     = 0.3
	// Segments this many frames apart, or fewer, can be one note.
	maxGapFrameCount = 5
	// A removed boundary may still be a real sixteenth or triplet when both sides are this long
	// and it has this probability apart from their shortness.
	minHalfFrameCount  = 6
	minHalfProbability = 0.18
	// A first side under this share of the second is taken for a scoop.
	minFirstHalfShare = 0.5
)

// mergeWeakSegments removes the least supported boundary until every remaining one is more
// likely than not. This absorbs scoops, voiced consonants and waves of vibrato.
func mergeWeakSegments(frames []frame, segments []segment) []segment {
	shortFrameCount := measureShortNote(frames, segments)
	assess := func(index int) {
		if index > 0 && index < len(segments) {
			segments[index].confidence = assessBoundary(frames, segments[index-1], segments[index], shortFrameCount)
		}
	}
	for index := range segments {
		segments[index].confidence = 1
		assess(index)
	}
	for len(segments) > 1 {
		index := findWeakestBoundary(segments)
		if segments[index].confidence >= 0.5 {
			break
		}
		segments = slices.Replace(segments, index-1, index+1, joinSegments(frames, segments[index-1], segments[index]))
		assess(index - 1)
		assess(index)
	}
	return segments
}

// measureShortNote returns the number of frames under which a note is unusual for the recording.
func measureShortNote(frames []frame, segments []segment) float64 {
	lengths := []int{0}
	for index, segment := range segments {
		if index > 0 && frames[segment.start].onset >= minClearOnset {
			lengths = append(lengths, 0)
		}
		lengths[len(lengths)-1] += segment.countFrames()
	}
	slices.Sort(lengths)
	return shortNoteShare * float64(max(1, lengths[int(shortNoteQuantile*float64(len(lengths)))]-shortNoteMargin))
}

func assessBoundary(frames []frame, before, after segment, shortFrameCount float64) float64 {
	if after.start-before.end > maxGapFrameCount {
		return 1
	}
	// An octave is no evidence, because a creaking voice jumps by octaves within a note.
	stepSemitones := math.Abs(math.Remainder(after.midiPitch-before.midiPitch, 12))
	stepShare := min(1, max(0, stepSemitones-minStepSemitones)/(1-minStepSemitones))
	// Within one syllable, only a change of pitch makes a new note.
	onset := measureOnsetProbability(frames, before.start, after) * (1 - float64(frames[after.start].melisma)*(1-stepShare))
	shorterShare := float64(min(before.countFrames(), after.countFrames())) / shortFrameCount
	logOdds := math.Log(onset/(1-onset)) + pitchStepWeight*stepShare + shortnessWeight*math.Log(min(1, shorterShare))
	return 1 / (1 + math.Exp(-logOdds))
}

func findWeakestBoundary(segments []segment) int {
	weakest := 1
	for index := 2; index < len(segments); index++ {
		if segments[index].confidence < segments[weakest].confidence {
			weakest = index
		}
	}
	return weakest
}

// joinSegments drops first when it is only the consonant of second.
func joinSegments(frames []frame, first, second segment) segment {
	joined := segment{start: first.start, end: second.end, confidence: first.confidence}
	isBrief := first.countFrames() <= min(maxConsonantFrameCount, second.countFrames())
	if isBrief && frames[second.start].getSyllableProbability() > frames[first.start].getSyllableProbability() {
		joined.start = second.start
	} else if mayBeTwoNotes(frames, first, second) {
		joined.halves = []segment{first, second}
	}
	joined.midiPitch = measurePitch(frames[joined.start:joined.end])
	return joined
}

func mayBeTwoNotes(frames []frame, first, second segment) bool {
	return min(first.countFrames(), second.countFrames()) >= minHalfFrameCount &&
		float64(first.countFrames()) >= minFirstHalfShare*float64(second.countFrames()) &&
		assessBoundary(frames, first, second, minHalfFrameCount) > minHalfProbability
}

func (frame frame) getSyllableProbability() float32 {
	return frame.onset * (1 - frame.melisma)
}
