package whisper

import (
	"encoding/json"
	"fmt"
	"strings"

	"dohray/server/internal/transcribe/lyrics"
)

const (
	controlTokenPrefix    = "[_"
	centisecondsPerSecond = 100
)

type segment struct {
	Text   string `json:"text"`
	Tokens []struct {
		Text             string  `json:"text"`
		TimeCentiseconds float64 `json:"t_dtw"`
	} `json:"tokens"`
}

// parseWords takes the words from each segment's text and only their times from its tokens,
// because a token can end in the middle of a UTF-8 character.
func parseWords(data []byte) ([]lyrics.TimedWord, error) {
	var output struct {
		Transcription []segment `json:"transcription"`
	}
	if err := json.Unmarshal(data, &output); err != nil {
		return nil, fmt.Errorf("parse whisper.cpp output: %w", err)
	}
	var words []lyrics.TimedWord
	for _, segment := range output.Transcription {
		texts, isFirstToken := strings.Fields(segment.Text), true
		for _, token := range segment.Tokens {
			if strings.HasPrefix(token.Text, controlTokenPrefix) {
				continue
			}
			if len(texts) > 0 && (isFirstToken || strings.HasPrefix(token.Text, " ")) {
				words = append(words, lyrics.TimedWord{Text: texts[0], StartSec: token.TimeCentiseconds / centisecondsPerSecond})
				texts = texts[1:]
			}
			isFirstToken = false
		}
	}
	return words, nil
}
