package lyrics

import (
	"regexp"
	"strings"

	"dohray/server/internal/score"
)

// syllable keeps its trailing hyphen when the word continues.
type syllable struct {
	text                 string
	endsLine, endsStanza bool
}

func (syllable syllable) endsWord() bool {
	return !strings.HasSuffix(syllable.text, "-")
}

var (
	stanzaSeparator = regexp.MustCompile(`\n\s*\n`)
	// A syllable has a letter or digit, and takes any punctuation that stands alone after it.
	// The bounds keep it within the length that a sheet may store.
	syllablePattern = regexp.MustCompile(`[^\s-]{0,9}[\pL\pN][^\s-]{0,60}(?:-|\s[^\s\pL\pN-]{1,9}(?:\s|$))?`)
)

func parseSyllables(text string) []syllable {
	var syllables []syllable
	for _, stanza := range stanzaSeparator.Split(text, -1) {
		for line := range strings.Lines(stanza) {
			matches := syllablePattern.FindAllString(line, -1)
			for index, match := range matches {
				syllables = append(syllables, syllable{text: strings.TrimSpace(match), endsLine: index == len(matches)-1})
			}
		}
		if len(syllables) > 0 {
			syllables[len(syllables)-1].endsStanza = true
		}
	}
	return syllables
}

// joinSyllables restores running text. Only a hyphen at the very end remains.
func joinSyllables(syllables []syllable) string {
	var text strings.Builder
	for index, syllable := range syllables {
		switch {
		case index == len(syllables)-1:
			text.WriteString(syllable.text)
		case syllable.endsStanza:
			text.WriteString(syllable.text + "\n\n")
		case syllable.endsLine:
			text.WriteString(syllable.text + "\n")
		case syllable.endsWord():
			text.WriteString(syllable.text + " ")
		default:
			text.WriteString(strings.TrimSuffix(syllable.text, "-"))
		}
	}
	return text.String()
}

// SetText returns the score with hyphenated text under the melody. Text that remains after
// the last note is kept in ExtraVerses.
func (melody Melody) SetText(text string) score.Score {
	syllables := parseSyllables(text)
	if len(syllables) == 0 {
		return melody.MarkSlurs()
	}
	var sounds []score.Sound
	sungCounts := alignSyllables(syllables, melody.cues)
	previousCount := 0
	for index, sungCount := range sungCounts {
		sounds = append(sounds, melody.setSyllables(index, syllables[previousCount:sungCount])...)
		last := &sounds[len(sounds)-1]
		last.Slur = index+1 < len(sungCounts) && sungCounts[index+1] == sungCount
		last.LineEnd = !last.Slur && syllables[sungCount-1].endsLine
		previousCount = sungCount
	}

	result := melody.replaceSounds(append(sounds, melody.sounds[len(sungCounts):]...))
	if previousCount < len(syllables) {
		result.ExtraVerses = strings.Split(joinSyllables(syllables[previousCount:]), "\n\n")
	}
	return result
}
