// Command recognition measures hymn recognition. Its argument is a directory of audio groups.
package main

import (
	"context"
	"errors"
	"log"
	"os"

	"dohray/server/internal/audio"
	"dohray/server/internal/hymn"
	"dohray/server/internal/transcribe"
	"dohray/server/internal/transcribe/performance"
)

func main() {
	if len(os.Args) != 2 {
		log.Fatal("usage: recognition AUDIO_DIRECTORY")
	}
	entries, err := hymn.LoadEntries(hymn.DefaultPath)
	if err != nil {
		log.Fatal(err)
	}
	index := hymn.NewIndex(entries)
	if err := errors.Join(printFoundRate(index), printFalseOffers(index, os.Args[1]), printHummedAccuracy(entries, os.Args[1])); err != nil {
		log.Fatal(err)
	}
}

func detectMelody(samples []float32) ([]performance.NoteEvent, error) {
	result, err := transcribe.AnalyseSamples(context.Background(), samples, transcribe.Options{})
	if errors.Is(err, transcribe.ErrNoNotes) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	return result.Parts[0].Events, nil
}

func detectMelodyInFile(path string) ([]performance.NoteEvent, error) {
	samples, err := audio.Decode(context.Background(), path, audio.Window{})
	if err != nil {
		return nil, err
	}
	return detectMelody(samples)
}
