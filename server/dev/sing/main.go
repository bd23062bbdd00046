// Command sing renders a melody with the synthetic singer, for end-to-end tests.
//
//	go run ./dev/sing -tempo 96 -output tune.wav 'C4 D4 E4*2 G4/2 F4/2 E4 D4 C4*2'
package main

import (
	"context"
	"flag"
	"log"
	"strconv"
	"strings"

	"dohray/server/internal/audio"
	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/internal/transcribe/singer"
)

func main() {
	tempoBPM := flag.Float64("tempo", 96, "quarter notes per minute")
	sampleRate := flag.Int("sample-rate", 48000, "sample rate of the output, in hertz")
	outputPath := flag.String("output", "singing.wav", "output file; its extension selects the format")
	flag.Parse()

	melody, err := singer.ParseMelody(strings.Join(flag.Args(), " "))
	if err != nil {
		log.Fatal(err)
	}
	samples, _ := singer.Sing(synth.NewRandom(1, 1), melody, singer.NewCarefulStyle(*tempoBPM))
	if err := audio.WriteFile(context.Background(), *outputPath, samples, "-ar", strconv.Itoa(*sampleRate)); err != nil {
		log.Fatal(err)
	}
}
