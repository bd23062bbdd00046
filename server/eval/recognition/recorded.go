package main

import (
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"dohray/server/internal/hymn"
)

// nonHymnGroups hold folk songs, pop songs and exercises. The other groups hold chorales or motets.
var nonHymnGroups = []string{"accompanied", "hummed", "sight-singing", "words"}

func listClips(audioDirectory, group string) ([]string, error) {
	return filepath.Glob(filepath.Join(audioDirectory, group, "*.flac"))
}

func printFalseOffers(index *hymn.Index, audioDirectory string) error {
	offerCount, clipCount := 0, 0
	for _, group := range nonHymnGroups {
		paths, err := listClips(audioDirectory, group)
		if err != nil {
			return err
		}
		clipCount += len(paths)
		for _, path := range paths {
			melody, err := detectMelodyInFile(path)
			if err != nil {
				return err
			}
			if match := index.FindMatch(melody); match != nil {
				offerCount++
				fmt.Printf("  %s: %s at %.2f\n", filepath.Base(path), match.Hymn.Title, match.Similarity)
			}
		}
	}
	fmt.Printf("non-hymn clips: %d false offers in %d\n", offerCount, clipCount)
	return nil
}

// printHummedAccuracy adds the tunes of the hummed clips to the collection and ranks them.
func printHummedAccuracy(hymns []hymn.Entry, audioDirectory string) error {
	paths, err := listClips(audioDirectory, "hummed")
	if err != nil {
		return err
	}
	expected := make([]hymn.Entry, len(paths))
	for clipIndex, path := range paths {
		if expected[clipIndex], err = readTune(strings.TrimSuffix(path, ".flac") + ".json"); err != nil {
			return err
		}
	}
	index := hymn.NewIndex(slices.Concat(hymns, expected))
	firstCount := 0
	for clipIndex, path := range paths {
		melody, err := detectMelodyInFile(path)
		if err != nil {
			return err
		}
		if ranked := index.RankEntries(melody, 0); len(ranked) > 0 && ranked[0].Hymn.ID == expected[clipIndex].ID {
			firstCount++
		}
	}
	fmt.Printf("hummed clips: the right tune ranks first for %d of %d\n", firstCount, len(paths))
	return nil
}

func readTune(labelPath string) (hymn.Entry, error) {
	content, err := os.ReadFile(labelPath)
	if err != nil {
		return hymn.Entry{}, err
	}
	var label struct {
		TuneName string
		Score    struct{ Notes []struct{ MIDIPitch int } }
	}
	if err := json.Unmarshal(content, &label); err != nil {
		return hymn.Entry{}, fmt.Errorf("decode %s: %w", labelPath, err)
	}
	entry := hymn.Entry{ID: label.TuneName}
	for _, note := range label.Score.Notes {
		entry.MelodyPitches = append(entry.MelodyPitches, note.MIDIPitch)
	}
	return entry, nil
}
