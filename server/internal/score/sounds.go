package score

import "math"

// TicksPerQuarter makes 128th notes and common tuplets whole numbers of ticks.
const TicksPerQuarter = 10080

// Sound is a pitched note with its tied continuations, positioned from the start of the score.
type Sound struct {
	StartTick     int
	DurationTicks int
	MIDIPitch     int
	Syllable      string
	Slur          bool
	Fermata       bool
	LineEnd       bool
	Confidence    *float64
	RecordingSec  *float64
}

// EndTick returns the tick at which the sound stops.
func (sound Sound) EndTick() int {
	return sound.StartTick + sound.DurationTicks
}

// ConvertBeatsToTicks converts quarter notes to ticks.
func ConvertBeatsToTicks(beats float64) int {
	return int(math.Round(beats * TicksPerQuarter))
}

// ConvertTicksToBeats converts ticks to quarter notes.
func ConvertTicksToBeats(ticks int) float64 {
	return float64(ticks) / TicksPerQuarter
}

// ListSounds drops the rests of a part's notes and merges their ties.
func ListSounds(notes []Note) []Sound {
	var sounds []Sound
	startTick, isTied := 0, false
	for _, note := range notes {
		durationTicks := ConvertBeatsToTicks(note.DurationBeats)
		if note.MIDIPitch != nil {
			if !isTied {
				sounds = append(sounds, Sound{
					StartTick: startTick, MIDIPitch: *note.MIDIPitch, Syllable: note.Syllable,
					Confidence: note.Confidence, RecordingSec: note.RecordingSec,
				})
			}
			sound := &sounds[len(sounds)-1]
			sound.DurationTicks += durationTicks
			sound.Slur, sound.Fermata, sound.LineEnd = note.Slur, note.Fermata, note.LineEnd
		}
		startTick += durationTicks
		isTied = note.Tie && note.MIDIPitch != nil
	}
	return sounds
}

// FillBars is the inverse of ListSounds: it ties sounds over bar lines and fills gaps with rests.
// The sounds must be sorted, must not overlap and must end within bars.
func FillBars(sounds []Sound, bars []Bar) []Note {
	var notes []Note
	tick := 0
	for _, bar := range bars {
		barStartTick, barEndTick := tick, tick+ConvertBeatsToTicks(bar.DurationBeats)
		for tick < barEndTick {
			var note Note
			endTick := barEndTick
			switch {
			case len(sounds) == 0:
			case tick < sounds[0].StartTick:
				endTick = min(endTick, sounds[0].StartTick)
			default:
				endTick = min(endTick, sounds[0].EndTick())
				note = sounds[0].createNote(tick, endTick)
				if !note.Tie {
					sounds = sounds[1:]
				}
			}
			note.Bar = bar.Number
			note.Beat = ConvertTicksToBeats(tick - barStartTick)
			note.DurationBeats = ConvertTicksToBeats(endTick - tick)
			notes = append(notes, note)
			tick = endTick
		}
	}
	return notes
}

// createNote gives a sound's first note the marks of the onset, and its last those of the release.
func (sound Sound) createNote(startTick, endTick int) Note {
	note := Note{MIDIPitch: new(sound.MIDIPitch), Tie: endTick < sound.EndTick(), Confidence: sound.Confidence}
	if startTick == sound.StartTick {
		note.Syllable, note.RecordingSec = sound.Syllable, sound.RecordingSec
	}
	if !note.Tie {
		note.Slur, note.Fermata, note.LineEnd = sound.Slur, sound.Fermata, sound.LineEnd
	}
	return note
}
