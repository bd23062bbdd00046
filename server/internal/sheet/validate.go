package sheet

import (
	"slices"

	"dohray/server/internal/apierror"
	"dohray/server/internal/score"
)

const maxTotalBeats = 100_000

// ValidateScore checks the rules of the score model that its schema cannot state,
// so that no reader receives a score that it cannot lay out.
func ValidateScore(music score.Score) error {
	if len(music.Bars) == 0 || len(music.Parts) == 0 {
		return apierror.New(apierror.InvalidRequest, "a score needs at least one bar and one part")
	}
	if err := validateBars(music.Bars); err != nil {
		return err
	}
	if names := listPartNames(music); !arePartNamesValid(names) {
		return apierror.New(apierror.InvalidRequest, "parts %v are neither one melody nor some of S, A, T and B in order", names)
	}
	for _, part := range music.Parts {
		if err := validatePart(part, music.Bars); err != nil {
			return err
		}
	}
	return nil
}

func validateBars(bars []score.Bar) error {
	totalBeats := 0.0
	for index, bar := range bars {
		if expected := min(bars[0].Number, 1) + index; bar.Number != expected {
			return apierror.New(apierror.InvalidRequest, "bars[%d] has number %d, expected %d", index, bar.Number, expected)
		}
		totalBeats += bar.DurationBeats
	}
	if totalBeats > maxTotalBeats {
		return apierror.New(apierror.InvalidRequest, "the bars last %.0f quarter notes, expected at most %d", totalBeats, maxTotalBeats)
	}
	return nil
}

func arePartNamesValid(names []score.PartName) bool {
	voices := []score.PartName{score.Soprano, score.Alto, score.Tenor, score.Bass}
	presentVoices := slices.DeleteFunc(voices, func(voice score.PartName) bool { return !slices.Contains(names, voice) })
	return slices.Equal(names, presentVoices) || slices.Equal(names, []score.PartName{score.Melody})
}

func validatePart(part score.Part, bars []score.Bar) error {
	notes := part.Notes
	for _, bar := range bars {
		tick := 0
		for len(notes) > 0 && notes[0].Bar == bar.Number && score.ConvertBeatsToTicks(notes[0].Beat) == tick {
			durationTicks := score.ConvertBeatsToTicks(notes[0].DurationBeats)
			if durationTicks == 0 {
				return apierror.New(apierror.InvalidRequest, "part %s has a note shorter than one tick in bar %d", part.Name, bar.Number)
			}
			tick += durationTicks
			notes = notes[1:]
		}
		if tick == 0 || tick != score.ConvertBeatsToTicks(bar.DurationBeats) {
			return apierror.New(apierror.InvalidRequest, "part %s does not fill bar %d exactly", part.Name, bar.Number)
		}
	}
	if len(notes) > 0 {
		return apierror.New(apierror.InvalidRequest, "part %s has %d notes after the last bar", part.Name, len(notes))
	}
	return nil
}
