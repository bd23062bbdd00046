package notes

import "slices"

const (
	// minOnset is low because mergeWeakSegments weighs each onset again.
	minOnset    = 0.12
	minSounding = 0.35
	// An onset is the highest point within this many frames to either side.
	onsetRadius = 2
	// A sound and its onset start within this many frames of each other.
	maxOnsetDistance       = 5
	minVoicedFrameCount    = 3
	maxConsonantFrameCount = 6
)

// segment is a candidate note: the frames from start up to end.
type segment struct {
	start, end int
	midiPitch  float64
	// confidence is the probability that a new note begins at start.
	confidence float64
	// halves holds the two segments that were last joined into this one, if each could be a note.
	halves []segment
}

func (segment segment) countFrames() int {
	return segment.end - segment.start
}

// splitAtOnsets cuts the sounding frames at every plausible onset.
func splitAtOnsets(frames []frame) []segment {
	starts := append(findStarts(frames), len(frames))
	var segments []segment
	for index, start := range starts[:len(starts)-1] {
		end := findEnd(frames, start, starts[index+1])
		if midiPitch := measurePitch(frames[start:end]); midiPitch > 0 {
			segments = append(segments, segment{start: start, end: end, midiPitch: midiPitch})
		}
	}
	return segments
}

// findStarts returns the peaks of the onset curve, and the starts of sounds that have no peak.
func findStarts(frames []frame) []int {
	var starts []int
	for index, frame := range frames {
		isPeak := frame.onset >= minOnset && findStrongestOnset(frames, index, onsetRadius) == index
		startsSound := frame.sounding >= minSounding && (index == 0 || frames[index-1].sounding < minSounding)
		if isPeak || startsSound && frames[findStrongestOnset(frames, index, maxOnsetDistance)].onset < minOnset {
			starts = append(starts, index)
		}
	}
	return starts
}

func findStrongestOnset(frames []frame, centre, radius int) int {
	strongest := max(0, centre-radius)
	for index := strongest; index <= min(centre+radius, len(frames)-1); index++ {
		if frames[index].onset > frames[strongest].onset {
			strongest = index
		}
	}
	return strongest
}

// findEnd returns the end of the sound that begins at or just after start, up to limit.
func findEnd(frames []frame, start, limit int) int {
	end := min(start+maxOnsetDistance, limit)
	for end < limit && frames[end].sounding >= minSounding {
		end++
	}
	for end > start && frames[end-1].sounding < minSounding {
		end--
	}
	return end
}

// measurePitch returns the median pitch, or 0 when too few frames are voiced.
func measurePitch(frames []frame) float64 {
	pitches := make([]float64, 0, len(frames))
	for _, frame := range frames {
		if frame.IsVoiced() {
			pitches = append(pitches, float64(frame.MIDIPitch))
		}
	}
	if len(pitches) < minVoicedFrameCount {
		return 0
	}
	return sortAndFindMedian(pitches)
}

func sortAndFindMedian(values []float64) float64 {
	slices.Sort(values)
	return (values[(len(values)-1)/2] + values[len(values)/2]) / 2
}
