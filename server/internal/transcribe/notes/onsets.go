package notes

import "dohray/server/internal/transcribe/pitch"

const (
	// A recording is slow under the first pace and quick over the second.
	slowNotesPerSec  = 2.2
	quickNotesPerSec = 3.2
	// onsetArea is the sum of the network's probabilities over the frames of one onset.
	onsetArea = 2
)

// blendOnsets sets each frame's onset. A slow singer draws out the consonants and keeps time
// with the vowels. In a quick song, the start of each pitch is the more reliable mark.
func blendOnsets(frames []frame) {
	noteCount, soundingSec := float32(0), float32(pitch.FrameSec)
	for _, frame := range frames {
		noteCount += frame.pitchOnset / onsetArea
		soundingSec += frame.sounding * float32(pitch.FrameSec)
	}
	vowelShare := min(1, max(0, (quickNotesPerSec-noteCount/soundingSec)/(quickNotesPerSec-slowNotesPerSec)))
	for index, frame := range frames {
		frames[index].onset = vowelShare*frame.vowelOnset + (1-vowelShare)*frame.pitchOnset
	}
}

// getOnsetSpan returns the frames within radius of the start of current that are nearer to it
// than to previousStart or to the end of current.
func getOnsetSpan(previousStart int, current segment, radius int) (start, end int) {
	return max(current.start-radius, (previousStart+current.start+1)/2), min(current.start+radius, (current.start+current.end-1)/2) + 1
}

const (
	probabilityRadius = 2
	// maxOnsetProbability keeps the log odds of an onset finite.
	maxOnsetProbability = 0.97
)

// measureOnsetProbability sums the onset curve, which is low and wide where the time is uncertain.
func measureOnsetProbability(frames []frame, previousStart int, current segment) float64 {
	start, end := getOnsetSpan(previousStart, current, probabilityRadius)
	area := 0.0
	for _, frame := range frames[start:end] {
		area += float64(frame.onset)
	}
	return min(maxOnsetProbability, area/onsetArea)
}

const (
	centroidRadius = 5
	// minCentroidWeight keeps the centroid defined where a sound starts without any onset.
	minCentroidWeight = 1e-6
	// A vowel opens within maxVowelDelayFrameCount of its note's start, where bandRiseFeature
	// exceeds minVowelRise, which is about 3 dB in every band.
	maxVowelDelayFrameCount = 9
	minVowelRise            = 1
	// A voiced consonant already has the note's pitch, so only this share of it precedes the onset.
	consonantShare = 1.0 / 3
)

// locateOnset returns the centroid of the onset curve around the start of current, in seconds,
// moved towards the vowel. previousStart is the first frame of the previous note.
func locateOnset(frames []frame, previousStart int, current segment) float64 {
	start, end := getOnsetSpan(previousStart, current, centroidRadius)
	var weightSum, moment float64
	for index := start; index < end; index++ {
		weight := max(minCentroidWeight, float64(frames[index].onset))
		weightSum += weight
		moment += weight * float64(index)
	}
	position := moment / weightSum
	if vowelStart := findVowelStart(frames, current); vowelStart > current.start {
		position += consonantShare * (float64(vowelStart) - position)
	}
	return position * pitch.FrameSec
}

func findVowelStart(frames []frame, segment segment) int {
	vowelStart := segment.start
	for index := segment.start; index < segment.start+min(maxVowelDelayFrameCount, segment.countFrames()/3); index++ {
		if frames[index].bandRise > max(minVowelRise, frames[vowelStart].bandRise) {
			vowelStart = index
		}
	}
	return vowelStart
}
