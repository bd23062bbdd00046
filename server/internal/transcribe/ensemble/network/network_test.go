package network

import (
	"context"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// parityCase holds an input and some frames of PyTorch's output. Training writes it with the weights.
type parityCase struct {
	Features     [][]float32
	LinesByFrame map[int][]Estimate
}

func readParityCase(t *testing.T, name string) *parityCase {
	data, err := os.ReadFile("testdata/" + name + ".json.gz")
	require.NoError(t, err)
	return mustDecode[parityCase](data)
}

func TestPredictMatchesPyTorch(t *testing.T) {
	const tolerance = 2e-3
	for name, network := range map[string]*Network{"parts": LoadParts(), "melody": LoadMelody()} {
		t.Run(name, func(t *testing.T) {
			parity := readParityCase(t, name)
			require.NotEmpty(t, parity.LinesByFrame)

			lines, err := network.Predict(t.Context(), parity.Features)

			require.NoError(t, err)
			for frame, expectedLines := range parity.LinesByFrame {
				require.Len(t, lines, len(expectedLines))
				for line, expected := range expectedLines {
					assert.InDeltaSlice(t, expected.Pitch, lines[line][frame].Pitch, tolerance)
					assert.InDeltaSlice(t, expected.Onset, lines[line][frame].Onset, tolerance)
					assert.InDeltaSlice(t, expected.Deviation, lines[line][frame].Deviation, tolerance)
				}
			}
		})
	}
}

func TestPredictReturnsEveryFrameOfAnIncompleteGroup(t *testing.T) {
	frameCount := LoadParts().GroupFrameCount + 1

	lines, err := LoadParts().Predict(t.Context(), readParityCase(t, "parts").Features[:frameCount])

	require.NoError(t, err)
	assert.Len(t, lines[0], frameCount)
}

func TestPredictStopsWhenCancelled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := LoadParts().Predict(ctx, readParityCase(t, "parts").Features)

	assert.ErrorIs(t, err, context.Canceled)
}
