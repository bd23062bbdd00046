// Package notes finds the notes of one voice or instrument. A small network marks onsets and
// sounding frames from the pitch track and the spectrum.
package notes

import (
	"dohray/server/internal/transcribe/performance"
	"dohray/server/internal/transcribe/pitch"
)

// frame joins the pitch track, two features and the network's outputs.
type frame struct {
	pitch.Frame
	levelDB, bandRise                         float32
	pitchOnset, vowelOnset, sounding, melisma float32
	// onset is the blend of pitchOnset and vowelOnset that suits the recording.
	onset float32
}

// Detect returns the notes in samples, which are at audio.SampleRate.
func Detect(samples []float32) []performance.NoteEvent {
	track, features := ComputeFeatures(samples)
	events := findNotes(joinFrames(track, features, getNetwork().predict(features)))
	addVowels(events, features)
	for _, event := range events {
		addVowels(event.Halves, features)
	}
	return events
}

func findNotes(frames []frame) []performance.NoteEvent {
	blendOnsets(frames)
	segments := mergeWeakSegments(frames, splitAtOnsets(frames))
	if !hasClearPitch(frames, segments) {
		return nil
	}
	return createEvents(frames, rejectSpeech(frames, rejectFragments(frames, rejectBackground(frames, segments))))
}

func createEvents(frames []frame, segments []segment) []performance.NoteEvent {
	var events []performance.NoteEvent
	previousStart := 0
	for index, segment := range segments {
		events = append(events, createEvent(frames, previousStart, segment))
		if index > 0 {
			events[index-1].OffsetSec = min(events[index-1].OffsetSec, events[index].OnsetSec)
		}
		previousStart = segment.start
	}
	for index, segment := range segments {
		if segment.halves != nil {
			events[index].Halves = splitEvent(frames, events[index], segment.halves)
		}
	}
	return events
}

func createEvent(frames []frame, previousStart int, segment segment) performance.NoteEvent {
	return performance.NoteEvent{
		OnsetSec:              locateOnset(frames, previousStart, segment),
		OffsetSec:             float64(segment.end) * pitch.FrameSec,
		MIDIPitch:             segment.midiPitch,
		Confidence:            segment.confidence,
		FalseOnsetProbability: 1 - segment.confidence,
		MelismaProbability:    float64(frames[segment.start].melisma),
	}
}

// splitEvent returns two events that together span whole.
func splitEvent(frames []frame, whole performance.NoteEvent, halves []segment) []performance.NoteEvent {
	first, second := whole, createEvent(frames, halves[0].start, halves[1])
	first.OffsetSec, first.MIDIPitch = second.OnsetSec, halves[0].midiPitch
	second.OffsetSec = whole.OffsetSec
	return []performance.NoteEvent{first, second}
}

func joinFrames(track []pitch.Frame, features, outputs []float32) []frame {
	frames := make([]frame, len(track))
	for index := range frames {
		featureRow, outputRow := features[index*FeatureCount:], outputs[index*outputCount:]
		frames[index] = frame{
			Frame:   track[index],
			levelDB: featureRow[loudnessFeature] * levelUnitDB, bandRise: featureRow[bandRiseFeature],
			pitchOnset: outputRow[pitchOnsetOutput], vowelOnset: outputRow[vowelOnsetOutput],
			sounding: outputRow[soundingOutput], melisma: outputRow[melismaOutput],
		}
	}
	return frames
}
