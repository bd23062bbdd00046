// Command harmonymodel trains the harmoniser's chord model on the published hymn settings
// outside the held-out split. Run it from the server directory.
package main

import (
	"encoding/json"
	"fmt"
	"log"
	"os"

	"dohray/server/training/corpus"
)

const outputPath = "internal/harmony/progression/model.generated.json"

func main() {
	if err := writeModel(); err != nil {
		log.Fatal(err)
	}
}

func writeModel() error {
	tunes, _, err := corpus.Load(corpus.DefaultPath)
	if err != nil {
		return err
	}
	model := trainModel(tunes)
	content, err := json.Marshal(model)
	if err != nil {
		return fmt.Errorf("encode chord model: %w", err)
	}
	fmt.Printf("%d tunes, %d chords, %d features\n", len(tunes), len(model.Chords), len(model.Weights))
	return os.WriteFile(outputPath, content, 0o644)
}
