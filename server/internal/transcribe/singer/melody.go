package singer

import (
	"cmp"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"dohray/server/internal/score"
)

var notePattern = regexp.MustCompile(`^(?:R|([A-G])([#b]?)(\d))(?:\*([1-9]\d?))?(?:/([1-9]))?(~?)(\^?)(,?)$`)

// ParseMelody reads notes such as "G3 C4*2 E4/2~ C4/2 F#4*3/2 R D4^,". A length is in quarter
// notes and R is a rest. A final "~" slurs to the next note, "^" is a fermata and "," ends a line.
func ParseMelody(text string) ([]score.Sound, error) {
	var melody []score.Sound
	tick := 0
	for token := range strings.FieldsSeq(text) {
		match := notePattern.FindStringSubmatch(token)
		if match == nil {
			return nil, fmt.Errorf("invalid note %q", token)
		}
		letter, accidental, octave, numerator, denominator := match[1], match[2], match[3], match[4], match[5]
		durationTicks := score.TicksPerQuarter * parseDigits(numerator) / parseDigits(denominator)
		if letter != "" {
			pitchClass := strings.Index("C D EF G A B", letter) + map[string]int{"#": 1, "b": -1}[accidental]
			melody = append(melody, score.Sound{
				StartTick: tick, DurationTicks: durationTicks, MIDIPitch: 12*(parseDigits(octave)+1) + pitchClass,
				Slur: match[6] != "", Fermata: match[7] != "", LineEnd: match[8] != "",
			})
		}
		tick += durationTicks
	}
	if len(melody) == 0 {
		return nil, fmt.Errorf("melody %q has no notes", text)
	}
	return melody, nil
}

// MustParseMelody is ParseMelody for literals in tests. It panics on invalid text.
func MustParseMelody(text string) []score.Sound {
	melody, err := ParseMelody(text)
	if err != nil {
		panic(err)
	}
	return melody
}

// parseDigits converts digits that notePattern has matched. No digits mean 1.
func parseDigits(digits string) int {
	value, _ := strconv.Atoi(cmp.Or(digits, "1"))
	return value
}
