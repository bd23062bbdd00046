package harmony

import (
	"iter"

	"dohray/server/internal/harmony/chord"
	"dohray/server/internal/harmony/progression"
	"dohray/server/internal/score"
)

// Voice indices.
const (
	soprano = iota
	alto
	tenor
	bass
	voiceCount
)

// pitchRange holds inclusive MIDI pitches.
type pitchRange struct{ low, high int }

var (
	// voiceRanges are never exceeded: alto G3–D5, tenor C3–G4, bass F2–C4.
	voiceRanges = [voiceCount]pitchRange{alto: {55, 74}, tenor: {48, 67}, bass: {41, 60}}
	// comfortableRanges are exceeded at a cost.
	comfortableRanges = [voiceCount]pitchRange{alto: {59, 69}, tenor: {53, 63}, bass: {44, 57}}
)

// Costs are in the chord model's unit, negative log probability.
const (
	tessituraCostPerSemitone = 0.2
	wideSpacingCost          = 4
	closeLowIntervalCost     = 1
	unisonCost               = 0.25
	doubledThirdCost         = 0.5
	doubledTendencyToneCost  = 5
)

const (
	octave = 12
	fifth  = 7
	// Below this bass pitch (B♭2), tenor and bass are kept at least a fifth apart.
	lowBassPitch = 46
	teDegree     = 11
)

// missingMemberCosts is indexed by chord.Member.
var missingMemberCosts = [...]float64{8, 6, 0.7, 8}

// tone is a pitch with its role in a chord.
type tone struct {
	pitch  int
	member chord.Member
	// isLeadingNote marks a tone that should rise by a semitone.
	isLeadingNote bool
}

// voicing is one arrangement of a chord under a melody note.
type voicing struct {
	tones [voiceCount]tone
	cost  float64
}

func createTone(pitch int, harmony chord.Chord, key score.Key) tone {
	degree := chord.GetDegree(pitch, key.DohPitchClass())
	member := harmony.GetMember(degree)
	isMajorThird := member == chord.Third && (harmony.Quality == chord.Major || harmony.Quality == chord.DominantSeventh)
	isDiminishedRoot := member == chord.Root && harmony.Quality == chord.Diminished
	return tone{pitch, member, (isMajorThird || isDiminishedRoot) && (degree == teDegree || !chord.IsDiatonic(degree))}
}

// listTones returns the members of harmony that voice can sing.
func listTones(voice int, harmony chord.Chord, key score.Key) []tone {
	var tones []tone
	for pitch := voiceRanges[voice].low; pitch <= voiceRanges[voice].high; pitch++ {
		candidate := createTone(pitch, harmony, key)
		if candidate.member == harmony.Bass || voice != bass && candidate.member != chord.NonMember {
			tones = append(tones, candidate)
		}
	}
	return tones
}

// iterateVoicings yields every arrangement of harmony under note that is in range and has no crossing.
func iterateVoicings(note progression.Note, harmony chord.Chord) iter.Seq[voicing] {
	sopranoTone := createTone(note.MIDIPitch, harmony, note.Key)
	tenorTones, bassTones := listTones(tenor, harmony, note.Key), listTones(bass, harmony, note.Key)
	return func(yield func(voicing) bool) {
		for _, altoTone := range listTones(alto, harmony, note.Key) {
			for _, tenorTone := range tenorTones {
				for _, bassTone := range bassTones {
					if altoTone.pitch > sopranoTone.pitch || tenorTone.pitch > altoTone.pitch || bassTone.pitch > tenorTone.pitch {
						continue
					}
					candidate := voicing{tones: [voiceCount]tone{sopranoTone, altoTone, tenorTone, bassTone}}
					candidate.cost = candidate.computeSpacingCost() + candidate.computeDoublingCost(harmony)
					if !yield(candidate) {
						return
					}
				}
			}
		}
	}
}

// getInterval returns the semitones from the lower voice up to the upper one.
func (voicing *voicing) getInterval(upper, lower int) int {
	return voicing.tones[upper].pitch - voicing.tones[lower].pitch
}

func (voicing *voicing) computeSpacingCost() float64 {
	cost := 0.0
	for voice := alto; voice <= bass; voice++ {
		pitch, comfortable := voicing.tones[voice].pitch, comfortableRanges[voice]
		cost += tessituraCostPerSemitone * float64(max(0, comfortable.low-pitch, pitch-comfortable.high))
		switch gap := voicing.getInterval(voice-1, voice); {
		case gap == 0:
			cost += unisonCost
		case gap > octave && voice != bass, gap > octave+fifth:
			cost += wideSpacingCost
		case gap < fifth && pitch < lowBassPitch:
			cost += closeLowIntervalCost
		}
	}
	return cost
}

func (voicing *voicing) computeDoublingCost(harmony chord.Chord) float64 {
	cost := 0.0
	var isPresent [len(missingMemberCosts)]bool
	for _, tone := range voicing.tones {
		switch member := tone.member; {
		case member == chord.NonMember:
		case !isPresent[member]:
			isPresent[member] = true
		case member == chord.Seventh, tone.isLeadingNote:
			cost += doubledTendencyToneCost
		case member == chord.Third && harmony.Quality == chord.Major:
			cost += doubledThirdCost
		}
	}
	for member, missingCost := range missingMemberCosts {
		if !isPresent[member] && (chord.Member(member) != chord.Seventh || harmony.HasSeventh()) {
			cost += missingCost
		}
	}
	return cost
}
