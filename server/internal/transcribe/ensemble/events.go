package ensemble

import (
	"slices"

	"dohray/server/internal/transcribe/ensemble/features"
	"dohray/server/internal/transcribe/performance"
)

const (
	// A held pitch is split into repeated notes at onsets of at least this probability. It is low
	// because the rhythm decoder joins a doubtful repeat again if it is off the beat.
	minRepeatProbability = 0.15
	minRepeatFrameCount  = 5
	minNoteFrameCount    = 3
)

// segment is the frames from start up to end, which have one state.
type segment struct {
	start, end, state int
}

func (line line) decodeEvents() []performance.NoteEvent {
	var events []performance.NoteEvent
	for _, held := range listSegments(line.absorbScoops(line.decodePath())) {
		if held.state == line.getRestState() {
			continue
		}
		for index, note := range line.splitAtOnsets(held) {
			event := line.createEvent(note)
			if index > 0 {
				event.FalseOnsetProbability = 1 - line.getOnsetProbability(note.start, note.state)
			}
			events = append(events, event)
		}
	}
	return events
}

// absorbScoops gives the frames of each note that is too short to the state that follows it.
func (line line) absorbScoops(path []int) []int {
	for _, note := range slices.Backward(listSegments(path)) {
		if note.state != line.getRestState() && note.end-note.start < minNoteFrameCount && note.end < len(path) {
			for frame := note.start; frame < note.end; frame++ {
				path[frame] = path[note.end]
			}
		}
	}
	return path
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
		if probability := line.getOnsetProbability(frame, held.state); probability > bestProbability {
			bestFrame, bestProbability = frame, probability
		}
	}
	if bestProbability < minRepeatProbability {
		return []segment{held}
	}
	return append(line.splitAtOnsets(segment{held.start, bestFrame, held.state}), line.splitAtOnsets(segment{bestFrame, held.end, held.state})...)
}

// getOnsetProbability averages the two frames that the network marks at an onset.
func (line line) getOnsetProbability(frame, state int) float64 {
	return float64(line.estimates[frame].Onset[state]+line.estimates[frame+1].Onset[state]) / 2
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
