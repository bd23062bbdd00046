package audio

import (
	"bytes"
	"context"
	"encoding/binary"
	"fmt"
	"slices"
	"strconv"
)

// ExcerptContentType is the media type of the files that EncodeExcerpt writes.
const ExcerptContentType = "audio/mpeg"

// EncodeExcerpt writes a window of inputPath as a mono MP3 without the source's metadata.
// Its time axis is that of Decode with the same window.
func EncodeExcerpt(ctx context.Context, inputPath string, window Window, outputPath string) error {
	arguments := append(buildInputArguments(inputPath, window),
		"-map_metadata", "-1", "-ar", "24000", "-c:a", "libmp3lame", "-b:a", "48k", "-compression_level", "7",
		"-f", "mp3", "file:"+outputPath)
	if err := runFFmpeg(ctx, arguments, nil, nil); err != nil {
		return fmt.Errorf("encode excerpt: %w", err)
	}
	return nil
}

// WriteFile writes samples at SampleRate in the format that the extension of path names.
// outputArguments are ffmpeg's, such as "-b:a", "16k".
func WriteFile(ctx context.Context, path string, samples []float32, outputArguments ...string) error {
	pcm, err := binary.Append(nil, binary.LittleEndian, samples)
	if err != nil {
		return fmt.Errorf("serialise samples: %w", err)
	}
	input := []string{"-f", "f32le", "-ar", strconv.Itoa(SampleRate), "-ac", "1", "-i", "pipe:0"}
	arguments := slices.Concat(input, outputArguments, []string{"file:" + path})
	if err := runFFmpeg(ctx, arguments, bytes.NewReader(pcm), nil); err != nil {
		return fmt.Errorf("write %s: %w", path, err)
	}
	return nil
}
