// Command harmonise reads scores as JSON from standard input and prints the four parts
// of each as one line of JSON.
package main

import (
	"encoding/json"
	"fmt"
	"os"

	"dohray/server/internal/harmony"
	"dohray/server/internal/score"
)

func main() {
	if err := harmoniseScores(json.NewDecoder(os.Stdin), json.NewEncoder(os.Stdout)); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func harmoniseScores(input *json.Decoder, output *json.Encoder) error {
	for input.More() {
		var music score.Score
		if err := input.Decode(&music); err != nil {
			return fmt.Errorf("decode score: %w", err)
		}
		parts, err := harmony.Harmonise(music)
		if err != nil {
			return err
		}
		if err := output.Encode(map[string]any{"parts": parts}); err != nil {
			return fmt.Errorf("write parts: %w", err)
		}
	}
	return nil
}
