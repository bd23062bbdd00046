package key

import (
	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/prior"
)

// CountTune counts the degrees and intervals of each part of a tune, for the embedded priors.
// It returns nil for a tune whose lowest part does not end on the stated tonic.
func CountTune(tune score.Score) prior.Counts {
	if !tune.EndsOnTonic() {
		return nil
	}
	doh := tune.GetOpeningKey().DohPitchClass()
	scaleName := classifyScale(tune)
	counts := prior.Counts{}
	for partIndex, part := range tune.Parts {
		if sounds := score.ListSounds(part.Notes); len(sounds) > 0 {
			countLine(counts, newContexts(scaleName, getRole(partIndex, part.Name)), sounds, doh)
		}
	}
	return counts
}

func classifyScale(tune score.Score) string {
	if tune.Mode == score.Major {
		return majorScale
	}
	var countByDegree [degreeCount]int
	for _, sound := range score.ListSounds(tune.Parts[0].Notes) {
		countByDegree[getDegree(sound.MIDIPitch-tune.GetOpeningKey().DohPitchClass())]++
	}
	if countByDegree[feDegree] > countByDegree[fahDegree] {
		return dorianScale
	}
	return minorScale
}

func countLine(counts prior.Counts, contexts contexts, sounds []score.Sound, doh int) {
	degree, motion := getDegree(sounds[0].MIDIPitch-doh), repetition
	counts.Add(contexts.first, degree, 1)
	for index := 1; index < len(sounds); index++ {
		interval := sounds[index].MIDIPitch - sounds[index-1].MIDIPitch
		counts.Add(contexts.sizes, getIntervalIndex(interval), 1)
		counts.Add(contexts.formatDegree(degree), getIntervalIndex(interval), 1)
		counts.Add(contexts.formatMotion(degree, motion), getIntervalIndex(interval), 1)
		degree, motion = getDegree(degree+interval), classifyMotion(interval)
		counts.Add(contexts.profile, degree, 1)
	}
	counts.Add(contexts.last, degree, 1)
}
