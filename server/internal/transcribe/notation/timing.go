package notation

import (
	"math"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/performance"
	"dohray/server/internal/transcribe/rhythm"
)

const (
	// A singer releases a note this early to breathe.
	breathAllowanceSec = 0.3
	// A shorter silence is never written as a rest.
	minRestSec = 0.6
	// A longer one is still a breath while it takes under this share of a long note, and under this time.
	maxBreathShare = 0.45
	maxBreathSec   = 1.6
	// A free note that sounds this many times its written length carries a fermata.
	minFermataRatio = 1.4
)

// timing is a decoded rhythm with the chords that it positions.
type timing struct {
	rhythm.Rhythm
	chords []*chord
}

// timedEvent is an event that starts at Positions[positionIndex].
type timedEvent struct {
	performance.NoteEvent
	positionIndex int
}

func decodeTiming(parts []performance.Part) timing {
	chords := groupChords(parts)
	onsets := make([]rhythm.Onset, len(chords))
	for index, chord := range chords {
		onsets[index] = chord.Onset
	}
	return timing{rhythm.Decode(onsets), chords}
}

func (timing timing) getChord(positionIndex int) *chord {
	return timing.chords[timing.Positions[positionIndex].OnsetIndex]
}

// assignPositions returns each part's events with distinct positions. An event whose onset the
// decoder rejected joins a neighbouring chord, or else merges with the previous note.
func (timing timing) assignPositions(partCount int) [][]timedEvent {
	lines := make([][]timedEvent, partCount)
	latest := 0
	for _, chord := range timing.chords {
		if latest+1 < len(timing.Positions) && timing.getChord(latest+1) == chord {
			latest++
		}
		for _, member := range chord.members {
			event := timedEvent{member.NoteEvent, latest}
			if timing.getChord(latest) != chord && timing.belongsToNextChord(member, latest) {
				event.positionIndex++
			}
			lines[member.partIndex] = appendOrMerge(lines[member.partIndex], event)
		}
	}
	return lines
}

func (timing timing) belongsToNextChord(event partEvent, positionIndex int) bool {
	if positionIndex+1 == len(timing.Positions) {
		return false
	}
	previous, next := timing.getChord(positionIndex), timing.getChord(positionIndex+1)
	return !next.hasPartOf(event) && next.TimeSec-event.entrySec < event.entrySec-previous.TimeSec
}

// appendOrMerge joins two events at one position into one, which has the pitch and vowel of the longer.
func appendOrMerge(line []timedEvent, event timedEvent) []timedEvent {
	if len(line) == 0 || line[len(line)-1].positionIndex < event.positionIndex {
		return append(line, event)
	}
	last := &line[len(line)-1]
	if event.DurationSec() > last.DurationSec() {
		last.MIDIPitch, last.Vowel = event.MIDIPitch, event.Vowel
	}
	last.OffsetSec = event.OffsetSec
	return line
}

// getOpeningTick returns where the score starts in its first bar: at the first onset,
// or at the beat before it when the pickup would otherwise start inside an eighth.
func (timing timing) getOpeningTick() int {
	tick := timing.Positions[0].Tick
	if tick%(score.TicksPerQuarter/2) != 0 {
		return tick - tick%timing.BeatTicks
	}
	return tick
}

// createSound returns the written time of line[index], from the start of the score.
func (timing timing) createSound(line []timedEvent, index int) score.Sound {
	event := line[index]
	start := timing.Positions[event.positionIndex]
	sound := score.Sound{StartTick: start.Tick - timing.getOpeningTick(), DurationTicks: timing.findReleaseTick(event) - start.Tick}
	if index+1 == len(line) {
		return sound
	}
	next := timing.Positions[line[index+1].positionIndex]
	fullTicks := next.Tick - start.Tick
	if endsWithBreath(event.NoteEvent, line[index+1].OnsetSec) || fullTicks-sound.DurationTicks < timing.BeatTicks {
		sound.DurationTicks = fullTicks
		sound.Fermata = next.FollowsFreeNote && fullTicks >= score.TicksPerQuarter &&
			event.DurationSec() > minFermataRatio*float64(fullTicks)*start.TickSec
	}
	return sound
}

// endsWithBreath reports whether any silence between event and nextOnsetSec is too short for a rest.
func endsWithBreath(event performance.NoteEvent, nextOnsetSec float64) bool {
	longNoteAllowanceSec := min(maxBreathSec, maxBreathShare*(nextOnsetSec-event.OnsetSec))
	return nextOnsetSec-event.OffsetSec < max(minRestSec, longNoteAllowanceSec)
}

// findReleaseTick returns the beat nearest to the end of event.
func (timing timing) findReleaseTick(event timedEvent) int {
	index, releaseSec := event.positionIndex, event.OffsetSec
	for index+1 < len(timing.Positions) && timing.getChord(index+1).TimeSec < releaseSec {
		index++
	}
	chord, position := timing.getChord(index), timing.Positions[index]
	if chord.ReleaseSec-releaseSec < minRestSec {
		// Parts that stop together are written together.
		releaseSec = max(releaseSec, chord.ReleaseSec)
	}
	heldTicks := (releaseSec + breathAllowanceSec - chord.TimeSec) / position.TickSec
	beat := int(math.Round((float64(position.Tick) + heldTicks) / float64(timing.BeatTicks)))
	if beat*timing.BeatTicks%timing.BarTicks == timing.BeatTicks && position.Tick%timing.BeatTicks == 0 {
		// A note that merely overruns its bar is not tied into the next.
		beat--
	}
	return max(beat, timing.Positions[event.positionIndex].Tick/timing.BeatTicks+1) * timing.BeatTicks
}

// createBars returns an optional pickup and the bars that the sounds need. As in hymn books,
// the last bar gives up the pickup's beats when it can.
func (timing timing) createBars(soundsByPart [][]score.Sound) []score.Bar {
	endTick := 0
	for _, sounds := range soundsByPart {
		endTick = max(endTick, sounds[len(sounds)-1].EndTick())
	}
	openingTick := timing.getOpeningTick()
	bars := []score.Bar{{Number: 1, DurationBeats: score.ConvertTicksToBeats(timing.BarTicks - openingTick)}}
	if openingTick > 0 {
		bars[0].Number = 0
	}
	for tick := timing.BarTicks - openingTick; tick < endTick; tick += timing.BarTicks {
		barTicks := timing.BarTicks
		if endTick-tick <= openingTick && openingTick%timing.BeatTicks == 0 {
			barTicks = openingTick
		}
		bars = append(bars, score.Bar{Number: bars[0].Number + len(bars), DurationBeats: score.ConvertTicksToBeats(barTicks)})
	}
	return bars
}

// extendLastSound holds the last of sounds to the end of bars, unless that would more than double its length.
func extendLastSound(sounds []score.Sound, bars []score.Bar) {
	endTick := 0
	for _, bar := range bars {
		endTick += score.ConvertBeatsToTicks(bar.DurationBeats)
	}
	if last := &sounds[len(sounds)-1]; endTick-last.EndTick() <= last.DurationTicks {
		last.DurationTicks = endTick - last.StartTick
	}
}
