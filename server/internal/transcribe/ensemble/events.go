package ensemble

import (
	"slices"

	"dohray/server/internal/transcribe/ensemble/features"
	"dohray/server/internal/transcribe/performance"
)

const minNoteFrameCount = 3

// segment is the frames from start up to end, which have one state.
type segment struct {
	start, end, state int
}

func (line line) decodeEvents() []performance.NoteEvent {
	path := line.absorbScoops(line.decodePath())
	repeatProbabilities := line.estimateRepeats(path)
	var events []performance.NoteEvent
	for _, held := range listSegments(path) {
		if held.state == line.getRestState() {
			continue
		}
		for index, note := range splitAtRepeats(held, repeatProbabilities) {
			event := line.createEvent(note)
			if index > 0 {
				event.FalseOnsetProbability = 1 - repeatProbabilities[note.start]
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
