package progression

import (
	"cmp"

	"dohray/server/internal/score"
)

// barSpan is a bar with its position and the signatures in force.
type barSpan struct {
	startTick int
	// downbeatTick precedes startTick in a pickup and in the second piece of a divided bar.
	downbeatTick int
	beatTicks    int
	beatCount    int
	key          score.Key
}

func listBarSpans(music score.Score) []barSpan {
	spans := make([]barSpan, len(music.Bars))
	key, timeSig := music.GetOpeningKey(), music.TimeSig
	startTick, downbeatTick := 0, -max(0, music.GetOpeningOffsetTicks())
	for index, bar := range music.Bars {
		key, timeSig = *cmp.Or(bar.Key, &key), cmp.Or(bar.TimeSig, timeSig)
		beatCount, beatTicks := getBeats(timeSig)
		endTick := startTick + score.ConvertBeatsToTicks(bar.DurationBeats)
		if endTick-downbeatTick > beatCount*beatTicks {
			downbeatTick = startTick
		}
		spans[index] = barSpan{startTick, downbeatTick, beatTicks, beatCount, key}
		startTick = endTick
	}
	return spans
}

// getBeats groups the pulses of a compound metre in threes: 6/8 has two beats.
func getBeats(timeSig string) (beatCount, beatTicks int) {
	numerator, denominator := score.ParseTimeSignature(timeSig)
	pulseTicks := 4 * score.TicksPerQuarter / denominator
	if numerator > 3 && numerator%3 == 0 {
		return numerator / 3, 3 * pulseTicks
	}
	return numerator, pulseTicks
}

func (span barSpan) getAccent(tick int) Accent {
	offsetTicks := tick - span.downbeatTick
	switch {
	case offsetTicks == 0:
		return Downbeat
	case offsetTicks%span.beatTicks != 0:
		return OffBeat
	case 2*offsetTicks == span.beatCount*span.beatTicks:
		return MediumBeat
	default:
		return WeakBeat
	}
}
