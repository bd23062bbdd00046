package main

import (
	"strings"

	"dohray/server/internal/score"
)

// formatWords returns the hyphenated text that the app would send for melody.
func formatWords(melody []score.Sound) string {
	var text strings.Builder
	for _, sound := range melody {
		text.WriteString(sound.Syllable)
		if sound.LineEnd {
			text.WriteString("\n")
		} else if sound.Syllable != "" && !strings.HasSuffix(sound.Syllable, "-") {
			text.WriteString(" ")
		}
	}
	return text.String()
}
