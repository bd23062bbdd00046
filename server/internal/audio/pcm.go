package audio

import (
	"bytes"
	"encoding/binary"
	"math"

	"github.com/tphakala/simd/f32"
)

const (
	bytesPerSample = 2
	// A block is small enough to stay in the L1 cache.
	blockSampleCount = 4096
)

// sampleWriter converts 16-bit little-endian PCM as it arrives. It discards the samples beyond cap(samples).
type sampleWriter struct {
	samples []float32
	pending bytes.Buffer
}

func (writer *sampleWriter) Write(pcm []byte) (int, error) {
	writer.pending.Write(pcm)
	var block [blockSampleCount * bytesPerSample]byte
	var values [blockSampleCount]int16
	for writer.pending.Len() >= bytesPerSample {
		count := min(writer.pending.Len()/bytesPerSample, blockSampleCount)
		copy(block[:], writer.pending.Next(count*bytesPerSample))
		for index := range values {
			values[index] = int16(binary.LittleEndian.Uint16(block[index*bytesPerSample:]))
		}
		start := len(writer.samples)
		writer.samples = writer.samples[:min(start+count, cap(writer.samples))]
		f32.Int16ToFloat32Scale(writer.samples[start:], values[:], -1.0/math.MinInt16)
	}
	return len(pcm), nil
}
