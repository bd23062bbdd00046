import type { Note } from '../../music/score';

/** The singer's lag plus the latency of headphones and microphone: about 380 ms. */
const LATENCY_FRAME_COUNT = 6;
/** A shorter note gives too few frames to judge. */
const MIN_JUDGED_FRAME_COUNT = 3;
/** Consonants, slides, vibrato and breaths take up the rest of a well-sung note. */
const MIN_MATCHED_SHARE = 0.35;
const TOLERANCE_SEMITONES = 0.5;

interface Attempt {
  note: Note;
  midiPitch: number;
  frameCount: number;
  matchedCount: number;
  lastFrameIndex: number;
}

/** Returns the semitones from the nearest octave of `targetPitch`, from -6 to 6. */
export function getPitchError(sungPitch: number, targetPitch: number): number {
  const semitones = sungPitch - targetPitch;
  return semitones - 12 * Math.round(semitones / 12);
}

function matchesAttempt(sungPitch: number, { midiPitch }: Attempt): boolean {
  return Math.abs(getPitchError(sungPitch, midiPitch)) <= TOLERANCE_SEMITONES;
}

/** Finds the notes that a singer misses, in whichever octave they sing. */
export class SingAlongCheck {
  /** The notes that can still be matched, latest first. */
  private readonly attempts: Attempt[] = [];
  private readonly missedNotes = new Set<Note>();
  private frameIndex = 0;

  /** `sungPitch` is untransposed, and `dueNote` is what the part is playing, if anything. */
  addFrame(sungPitch: number | null, dueNote: Note | undefined): void {
    this.frameIndex += 1;
    if (dueNote && dueNote.midiPitch !== null) {
      this.extendAttempt(dueNote, dueNote.midiPitch);
    }
    if (sungPitch !== null) {
      for (const attempt of this.attempts) {
        attempt.matchedCount += matchesAttempt(sungPitch, attempt) ? 1 : 0;
      }
    }
    this.judgeExpiredAttempt();
  }

  /** Whether `sungPitch` belongs to a note that has only just ended. */
  isLagging(sungPitch: number): boolean {
    return this.attempts.some(
      attempt =>
        attempt.lastFrameIndex < this.frameIndex &&
        matchesAttempt(sungPitch, attempt),
    );
  }

  /** Returns bar numbers in order. Singing a missed note correctly clears it. */
  getMissedBars(): number[] {
    const bars = new Set([...this.missedNotes].map(note => note.bar));
    return [...bars].sort((a, b) => a - b);
  }

  private extendAttempt(note: Note, midiPitch: number): void {
    if (this.attempts[0]?.note !== note) {
      this.attempts.unshift({
        note,
        midiPitch,
        frameCount: 0,
        matchedCount: 0,
        lastFrameIndex: 0,
      });
    }
    this.attempts[0].frameCount += 1;
    this.attempts[0].lastFrameIndex = this.frameIndex;
  }

  private judgeExpiredAttempt(): void {
    const oldest = this.attempts[this.attempts.length - 1];
    if (
      !oldest ||
      this.frameIndex - oldest.lastFrameIndex < LATENCY_FRAME_COUNT
    ) {
      return;
    }
    this.attempts.pop();
    if (oldest.matchedCount >= oldest.frameCount * MIN_MATCHED_SHARE) {
      this.missedNotes.delete(oldest.note);
    } else if (oldest.frameCount >= MIN_JUDGED_FRAME_COUNT) {
      this.missedNotes.add(oldest.note);
    }
  }
}
