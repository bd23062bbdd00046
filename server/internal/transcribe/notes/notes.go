// Package notes finds the notes of one voice or instrument. A small network marks onsets and
// sounding frames from the pitch track and the spectrum.
package notes

import (
	"cmp"
	"slices"

	"dohray/server/internal/transcribe/performance"
	"dohray/server/internal/transcribe/pitch"
)

const (
	onsetThreshold    = 0.3
	soundingThreshold = 0.5
	// An onset is the highest point within this many frames to either side.
	onsetRadius       = 3
	minNoteFrameCount = 4
)

// frame joins the pitch track and the network's outputs.
type frame struct {
	pitch.Frame
	onset, sounding, melisma float32
}

// Detect returns the notes in samples, which are at audio.SampleRate.
func Detect(samples []float32) []performance.NoteEvent {
	frames := analyseFrames(samples)
	starts := findStarts(frames)
	var events []performance.NoteEvent
	for index, start := range starts {
		limit := len(frames)
		if index+1 < len(starts) {
			limit = starts[index+1]
		}
		if event, isNote := createEvent(frames, start, findEnd(frames, start, limit)); isNote {
			events = append(events, event)
		}
	}
	return events
}

func analyseFrames(samples []float32) []frame {
	track, features := ComputeFeatures(samples)
	outputs := getNetwork().predict(features)
	frames := make([]frame, len(track))
	for index := range frames {
		row := outputs[index*outputCount:]
		frames[index] = frame{track[index], row[onsetOutput], row[soundingOutput], row[melismaOutput]}
	}
	return frames
}

// findStarts returns the peaks of the onset curve, and the starts of sounds that have no peak.
func findStarts(frames []frame) []int {
	var starts []int
	for index := range frames {
		if isOnsetPeak(frames, index) {
			starts = append(starts, index)
		} else if startsSound(frames, index) && findStrongestOnset(frames, index, 2*onsetRadius).onset < onsetThreshold {
			starts = append(starts, index)
		}
	}
	return starts
}

func isOnsetPeak(frames []frame, index int) bool {
	return frames[index].onset >= onsetThreshold && findStrongestOnset(frames, index, onsetRadius) == frames[index]
}

func startsSound(frames []frame, index int) bool {
	return frames[index].sounding >= soundingThreshold && (index == 0 || frames[index-1].sounding < soundingThreshold)
}

func findStrongestOnset(frames []frame, centre, radius int) frame {
	return slices.MaxFunc(frames[max(0, centre-radius):min(len(frames), centre+radius+1)],
		func(left, right frame) int { return cmp.Compare(left.onset, right.onset) })
}

// findEnd returns the frame after the last sounding one before limit.
func findEnd(frames []frame, start, limit int) int {
	end := min(start+2*onsetRadius, limit)
	for end < limit && frames[end].sounding >= soundingThreshold {
		end++
	}
	for end > start && frames[end-1].sounding < soundingThreshold {
		end--
	}
	return end
}

func createEvent(frames []frame, start, end int) (event performance.NoteEvent, isNote bool) {
	var pitches []float32
	for _, frame := range frames[start:end] {
		if frame.IsVoiced() {
			pitches = append(pitches, frame.MIDIPitch)
		}
	}
	if len(pitches) < minNoteFrameCount {
		return event, false
	}
	pitches = pitches[int(scoopShare*float64(len(pitches))):]
	slices.Sort(pitches)
	return performance.NoteEvent{
		OnsetSec:           float64(start) * pitch.FrameSec,
		OffsetSec:          float64(end) * pitch.FrameSec,
		MIDIPitch:          float64(pitches[len(pitches)/2]),
		Confidence:         float64(frames[start].onset),
		MelismaProbability: float64(frames[start].melisma),
	}, true
}

const scoopShare = 0.1
