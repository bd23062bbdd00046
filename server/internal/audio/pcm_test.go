package audio

import (
	"bytes"
	"io"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var threeSamplesPCM = []byte{0x00, 0x40, 0x00, 0x80, 0x00, 0x20}

func convertStream(t *testing.T, pcm io.Reader, maxSampleCount int) []float32 {
	t.Helper()
	writer := sampleWriter{samples: make([]float32, 0, maxSampleCount)}
	_, err := io.Copy(&writer, pcm)
	require.NoError(t, err)
	return writer.samples
}

func TestSampleWriterJoinsSamplesThatSpanTwoWrites(t *testing.T) {
	assert.Equal(t, []float32{0.5, -1, 0.25}, convertStream(t, iotest.OneByteReader(bytes.NewReader(threeSamplesPCM)), 10))
}

func TestSampleWriterDiscardsSamplesBeyondItsCapacity(t *testing.T) {
	assert.Equal(t, []float32{0.5, -1}, convertStream(t, bytes.NewReader(threeSamplesPCM), 2))
}
