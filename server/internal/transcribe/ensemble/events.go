package ensemble

import (
	"slices"

	"dohray/server/internal/transcribe/ensemble/features"
	"dohray/server/internal/transcribe/performance"
)

const (
	// A held pitch is split into repeated notes at onsets of at least this probability.
	minRepeatProbability = 0.45
	minRepeatFrameCount  = 4
)

// segment is the frames from start up to end, which have one state.
type segment struct {
	start, end, state int
}

func (line line) decodeEvents() []performance.NoteEvent {
	var events []performance.NoteEvent
	for _, held := range listSegments(line.decodePath()) {
		if held.state == line.getRestState() {
			continue
		}
		for _, note := range line.splitAtOnsets(held) {
			events = append(events, line.createEvent(note))
		}
	}
	return events
}

func listSegments(path []int) []segment {
	var segments []segment
	for frame, state := range path {
		if frame == 0 || state != path[frame-1] {
			segments = append(segments, segment{start: frame, state: state})
		}
		segments[len(segments)-1].end = frame + 1
	}
	return segments
}

// splitAtOnsets splits at the likeliest onset, and then each half in the same way.
func (line line) splitAtOnsets(held segment) []segment {
	bestFrame, bestProbability := 0, 0.0
	for frame := held.start + minRepeatFrameCount; frame <= held.end-minRepeatFrameCount; frame++ {
		probability := float64(line.estimates[frame].Onset[held.state]+line.estimates[frame+1].Onset[held.state]) / 2
		if probability > bestProbability {
			bestFrame, bestProbability = frame, probability
		}
	}
	if bestProbability < minRepeatProbability {
		return []segment{held}
	}
	return append(line.splitAtOnsets(segment{held.start, bestFrame, held.state}), line.splitAtOnsets(segment{bestFrame, held.end, held.state})...)
}

func (line line) createEvent(note segment) performance.NoteEvent {
	var pitches []float64
	var probabilitySum float64
	for frame := note.start; frame < note.end; frame++ {
		probability, pitchIndex := measureNote(line.estimates[frame], note.state)
		pitches = append(pitches, float64(line.lowestPitch)+line.tuning[frame]+float64(pitchIndex))
		probabilitySum += float64(probability)
	}
	slices.Sort(pitches)
	return performance.NoteEvent{
		OnsetSec:   getFrameStartSec(note.start),
		OffsetSec:  getFrameStartSec(note.end),
		MIDIPitch:  pitches[len(pitches)/2],
		Confidence: min(1, probabilitySum/float64(len(pitches))),
	}
}

func getFrameStartSec(frame int) float64 {
	return max(0, float64(frame)-0.5) * features.FrameSec
}
