// Package soundbank turns a General MIDI SoundFont into instruments for the synthesiser.
package soundbank

import (
	"context"
	"encoding/binary"
	"fmt"
	"math"
	"os"
	"os/exec"
	"path/filepath"
	"slices"

	"dohray/server/internal/audio"
	"dohray/server/internal/transcribe/ensemble/synth"
)

// General MIDI programs, counted from 0. A program that is listed twice is drawn twice as often.
var (
	KeyboardPrograms = []int{0, 0, 1, 2, 4, 5}
	PluckedPrograms  = []int{24, 25, 25, 26, 27, 29, 30, 46, 11, 8}
	PadPrograms      = []int{48, 48, 49, 49, 50, 89, 16, 18, 19, 21, 61}
	BassPrograms     = []int{0, 32, 33, 33, 34, 35, 38}
	HighPrograms     = []int{40, 40, 41, 56, 64, 65, 68, 69, 71, 71, 73}
	MiddlePrograms   = []int{41, 42, 57, 60, 65, 66, 66, 70, 71}
	LowPrograms      = []int{42, 57, 58, 67, 70, 70}
	ChoirPrograms    = []int{52, 52, 53}
)

// General MIDI percussion keys.
var (
	KickKeys   = []int{35, 36}
	SnareKeys  = []int{37, 38, 39, 39, 39, 40, 45, 48, 63, 64}
	CymbalKeys = []int{42, 42, 46, 49, 51, 54, 54, 56, 70}
)

const (
	// Each program is recorded at every toneSpacing semitones.
	lowestTonePitch = 26
	toneSpacing     = 4
	toneCount       = 18
	toneSec         = 6

	percussionChannel = 9
)

// Bank holds the instruments of a SoundFont by program, and its drums by key.
type Bank struct {
	Instruments map[int]synth.Instrument
	Drums       map[int][]float32
}

// Load renders the tones with FluidSynth, and keeps them in cacheDirectory for the next run.
func Load(ctx context.Context, soundFontPath, cacheDirectory string) (Bank, error) {
	renderer := toneRenderer{soundFontPath, cacheDirectory}
	bank := Bank{map[int]synth.Instrument{}, map[int][]float32{}}
	var pitches []int
	for index := range toneCount {
		pitches = append(pitches, lowestTonePitch+index*toneSpacing)
	}
	programs := slices.Concat(KeyboardPrograms, PluckedPrograms, PadPrograms, BassPrograms, HighPrograms, MiddlePrograms, LowPrograms, ChoirPrograms)
	slices.Sort(programs)
	for _, program := range slices.Compact(programs) {
		tones, err := renderer.loadTones(ctx, 0, program, pitches)
		if err != nil {
			return bank, err
		}
		bank.Instruments[program] = func(midiPitch float64) synth.Tone {
			index := max(0, min(int(math.Round((midiPitch-lowestTonePitch)/toneSpacing)), toneCount-1))
			return synth.Tone{Samples: tones[index], MIDIPitch: float64(pitches[index])}
		}
	}
	keys := slices.Compact(slices.Concat(KickKeys, SnareKeys, CymbalKeys))
	drums, err := renderer.loadTones(ctx, percussionChannel, 0, keys)
	for index, drum := range drums {
		bank.Drums[keys[index]] = drum[:2*audio.SampleRate]
	}
	return bank, err
}

type toneRenderer struct {
	soundFontPath  string
	cacheDirectory string
}

// loadTones returns one tone per key. FluidSynth renders them unless they are cached.
func (renderer toneRenderer) loadTones(ctx context.Context, channel, program int, keys []int) ([][]float32, error) {
	wavePath := filepath.Join(renderer.cacheDirectory, fmt.Sprintf("channel-%d-program-%d.wav", channel, program))
	if _, err := os.Stat(wavePath); err != nil {
		midiPath := wavePath + ".mid"
		if err := os.WriteFile(midiPath, encodeToneSequence(byte(channel), byte(program), keys), 0o644); err != nil {
			return nil, err
		}
		command := exec.CommandContext(ctx, "fluidsynth", "-niq", "--reverb=0", "--chorus=0", "--gain=1",
			"--fast-render="+wavePath, renderer.soundFontPath, midiPath)
		if output, err := command.CombinedOutput(); err != nil {
			return nil, fmt.Errorf("render program %d with fluidsynth: %w: %s", program, err, output)
		}
	}
	samples, err := audio.Decode(ctx, wavePath, audio.Window{})
	if err != nil {
		return nil, fmt.Errorf("decode %s: %w", wavePath, err)
	}
	return slices.Collect(slices.Chunk(samples, toneSec*audio.SampleRate))[:len(keys)], nil
}

// encodeToneSequence returns a MIDI file that plays one key every toneSec seconds.
func encodeToneSequence(channel, program byte, keys []int) []byte {
	const (
		noteOff, noteOn, programChange = 0x80, 0x90, 0xc0
		velocity                       = 90
		// A tick is 0.1 s: the header sets 5 ticks per quarter note, at the default 120 BPM.
		header       = "MThd\x00\x00\x00\x06\x00\x00\x00\x01\x00\x05MTrk"
		endOfTrack   = "\xff\x2f\x00"
		releaseTicks = 8
	)
	track := []byte{0, programChange | channel, program, 0}
	for _, key := range keys {
		track = append(track, noteOn|channel, byte(key), velocity, 10*toneSec-releaseTicks, noteOff|channel, byte(key), 0, releaseTicks)
	}
	track = append(track, endOfTrack...)
	return append(binary.BigEndian.AppendUint32([]byte(header), uint32(len(track))), track...)
}
