// Package corpus loads the compiled hymn collection and splits its tunes for training and measurement.
package corpus

import (
	"encoding/json"
	"fmt"
	"hash/crc32"
	"os"
	"slices"

	"dohray/server/internal/score"
)

// DefaultPath is where `npm run hymns:build` writes the collection, relative to the server directory.
const DefaultPath = "data/hymns.jsonl"

const (
	// Settings whose openings share this many pitch changes count as one tune.
	openingIntervalCount = 12
	// One tune in heldOutDivisor is held out.
	heldOutDivisor = 5
)

// Tune is one setting of a melody. Its first part is the melody, and no part is generated.
type Tune struct {
	ID string `json:"id"`
	score.Score
}

// Melody returns the sounds of the first part.
func (tune Tune) Melody() []score.Sound {
	return score.ListSounds(tune.Parts[0].Notes)
}

// LoadAll returns every hymn, including those that share a melody.
func LoadAll(path string) ([]Tune, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, fmt.Errorf("open hymn collection (run `npm run hymns:build` first): %w", err)
	}
	defer file.Close()

	var tunes []Tune
	for decoder := json.NewDecoder(file); decoder.More(); {
		var tune Tune
		if err := decoder.Decode(&tune); err != nil {
			return nil, fmt.Errorf("decode %s: %w", path, err)
		}
		tune.Parts = slices.DeleteFunc(tune.Parts, func(part score.Part) bool { return part.Generated })
		tunes = append(tunes, tune)
	}
	return tunes, nil
}

// Load returns the first setting of each tune. A checksum of the opening intervals decides
// the split, so it does not change when the collection grows.
func Load(path string) (training, heldOut []Tune, err error) {
	tunes, err := LoadAll(path)
	if err != nil {
		return nil, nil, err
	}
	isLoaded := map[string]bool{}
	for _, tune := range tunes {
		opening := formatOpening(tune.Melody())
		switch {
		case isLoaded[opening]:
		case crc32.ChecksumIEEE([]byte(opening))%heldOutDivisor == 0:
			heldOut = append(heldOut, tune)
		default:
			training = append(training, tune)
		}
		isLoaded[opening] = true
	}
	return training, heldOut, nil
}

func formatOpening(melody []score.Sound) string {
	var intervals []int
	for index := 1; index < len(melody) && len(intervals) < openingIntervalCount; index++ {
		if interval := melody[index].MIDIPitch - melody[index-1].MIDIPitch; interval != 0 {
			intervals = append(intervals, interval)
		}
	}
	return fmt.Sprint(intervals)
}
