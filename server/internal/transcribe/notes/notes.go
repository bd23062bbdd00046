// Package notes finds the notes of one voice or instrument. A small network marks onsets and
// sounding frames from the pitch track and the spectrum.
package notes

import (
	"dohray/server/internal/transcribe/performance"
	"dohray/server/internal/transcribe/pitch"
)

// A vowel opens where bandRiseFeature exceeds this, which is about 3 dB in every band.
const minVowelRise = 1

// frame joins the pitch track, two features and the network's outputs.
type frame struct {
	pitch.Frame
	levelDB, bandRise        float32
	onset, sounding, melisma float32
}

// Detect returns the notes in samples, which are at audio.SampleRate.
func Detect(samples []float32) []performance.NoteEvent {
	track, features := ComputeFeatures(samples)
	events := findNotes(joinFrames(track, features, getNetwork().predict(features)))
	addVowels(events, features)
	return events
}

func findNotes(frames []frame) []performance.NoteEvent {
	segments := mergeWeakSegments(frames, splitAtOnsets(frames))
	if !hasClearPitch(frames, segments) {
		return nil
	}
	var events []performance.NoteEvent
	for _, segment := range rejectSpeech(frames, rejectBackground(frames, segments)) {
		events = append(events, performance.NoteEvent{
			OnsetSec:              locateOnset(frames, segment),
			OffsetSec:             float64(segment.end) * pitch.FrameSec,
			MIDIPitch:             segment.midiPitch,
			Confidence:            segment.confidence,
			FalseOnsetProbability: 1 - segment.confidence,
			MelismaProbability:    float64(frames[segment.start].melisma),
		})
	}
	return events
}

func joinFrames(track []pitch.Frame, features, outputs []float32) []frame {
	frames := make([]frame, len(track))
	for index := range frames {
		featureRow, outputRow := features[index*FeatureCount:], outputs[index*outputCount:]
		frames[index] = frame{
			Frame:   track[index],
			levelDB: featureRow[loudnessFeature] * levelUnitDB, bandRise: featureRow[bandRiseFeature],
			onset: outputRow[onsetOutput], sounding: outputRow[soundingOutput], melisma: outputRow[melismaOutput],
		}
	}
	return frames
}

// locateOnset returns the time midway through a voiced consonant, which already has the note's
// pitch although the beat is felt on the vowel.
func locateOnset(frames []frame, segment segment) float64 {
	vowelStart := segment.start
	for index := segment.start; index < segment.start+min(maxConsonantFrameCount, segment.countFrames()/3); index++ {
		if frames[index].bandRise > max(minVowelRise, frames[vowelStart].bandRise) {
			vowelStart = index
		}
	}
	return float64(segment.start+vowelStart) / 2 * pitch.FrameSec
}
