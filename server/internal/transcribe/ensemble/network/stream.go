package network

// stream produces a layer's output one frame at a time, so that memory does not grow with the
// recording. A frame holds the channels of the lowest pitch, then those of the next, and so on.
type stream struct {
	frameCount int
	frameSize  int
	// compute must be called once for each index, in ascending order.
	compute func(index int, output []float32)
}

// modify returns a stream that changes each frame of source in place.
func (source stream) modify(change func(frame []float32)) stream {
	return stream{source.frameCount, source.frameSize, func(index int, output []float32) {
		source.compute(index, output)
		change(output)
	}}
}

// ringBuffer keeps the most recent frames of a stream.
type ringBuffer struct {
	source        stream
	frames        [][]float32
	computedCount int
	zeros         []float32
}

func newRingBuffer(source stream, capacity int) *ringBuffer {
	buffer := &ringBuffer{source: source, zeros: make([]float32, source.frameSize)}
	for range capacity {
		buffer.frames = append(buffer.frames, make([]float32, source.frameSize))
	}
	return buffer
}

// getFrame returns zeros for an index outside the recording.
func (buffer *ringBuffer) getFrame(index int) []float32 {
	if index < 0 || index >= buffer.source.frameCount {
		return buffer.zeros
	}
	for ; buffer.computedCount <= index; buffer.computedCount++ {
		buffer.source.compute(buffer.computedCount, buffer.frames[buffer.computedCount%len(buffer.frames)])
	}
	return buffer.frames[index%len(buffer.frames)]
}
