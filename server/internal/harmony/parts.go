package harmony

import (
	"slices"

	"dohray/server/internal/harmony/progression"
	"dohray/server/internal/score"
)

// writeVoice gives one lower voice the melody's rhythm, words and marks. voicings holds
// one voicing for each harmonised note.
func writeVoice(melody []score.Note, harmonised []progression.Note, voicings []voicing, voice int) []score.Note {
	var written []score.Note
	tick, index := 0, 0
	for _, source := range melody {
		for index < len(harmonised)-1 && harmonised[index].EndTick() <= tick {
			index++
		}
		sound := harmonised[index]
		note := score.Note{Bar: source.Bar, Beat: source.Beat, DurationBeats: source.DurationBeats, Fermata: source.Fermata, LineEnd: source.LineEnd}
		if sound.StartTick <= tick && tick < sound.EndTick() {
			note.MIDIPitch, note.Tie, note.Slur = new(voicings[index].tones[voice].pitch), source.Tie, source.Slur
			note.Syllable, note.LaterSyllables = source.Syllable, source.LaterSyllables
		}
		if tick == sound.StartTick && len(written) > 0 && canSustain(written[len(written)-1], note, sound) {
			written = sustainLastNote(written, note)
		} else {
			written = append(written, note)
		}
		tick += score.ConvertBeatsToTicks(source.DurationBeats)
	}
	return written
}

// canSustain reports whether a voice holds its pitch, without a new attack, while the melody
// moves through a melisma or a wordless passing note.
func canSustain(previous, note score.Note, melodyNote progression.Note) bool {
	isSamePitch := previous.MIDIPitch != nil && *previous.MIDIPitch == *note.MIDIPitch
	hasSyllable := note.Syllable != "" || slices.ContainsFunc(note.LaterSyllables, func(text string) bool { return text != "" })
	isPassing := melodyNote.Accent == progression.OffBeat && melodyNote.IsShort && melodyNote.CanBeDissonant()
	return isSamePitch && !hasSyllable && !previous.LineEnd && !previous.Fermata && (previous.Slur || isPassing)
}

// sustainLastNote lengthens the last note by continuation, with a tie when a bar line lies between them.
func sustainLastNote(notes []score.Note, continuation score.Note) []score.Note {
	last := &notes[len(notes)-1]
	if last.Bar != continuation.Bar {
		last.Tie, last.Slur = true, false
		return append(notes, continuation)
	}
	last.DurationBeats = score.ConvertTicksToBeats(score.ConvertBeatsToTicks(last.DurationBeats + continuation.DurationBeats))
	last.Tie, last.Slur, last.Fermata, last.LineEnd = continuation.Tie, continuation.Slur, continuation.Fermata, continuation.LineEnd
	return notes
}
