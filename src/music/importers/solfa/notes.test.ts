import { importSolfa } from './importSolfa';
import { expectNotes } from './testing/expectNotes';

test('reads syllables relative to the key', () => {
  expectNotes('Doh is D\nd:r:m', 'D4 E4 F#4');
});

test.each([
  ['2/4', '|d:m', 'C4 E4'],
  ['3/4', '|d:-:s', 'C4*2 G4'],
  ['4/4', '|d:r!m:f', 'C4 D4 E4 F4'],
  ['2/2', '|d:r.m', 'C4*2 D4 E4'],
  ['3/2', '|d:r:-.m', 'C4*2 D4*3 E4'],
  ['6/8', '|d:-:r!m:-:-', 'C4 D4/2 E4*3/2'],
  ['9/8', '|d:-:-!-:-:-!r:m:f', 'C4*3 D4/2 E4/2 F4/2'],
  ['2/4', '|d:-.r', 'C4*3/2 D4/2'],
  ['2/4', '|d.,r:m', 'C4*3/4 D4/4 E4'],
  ['2/4', '|d,r.m,f:s', 'C4/4 D4/4 E4/4 F4/4 G4'],
  ['2/4', '|d.r,m:f,s.l', 'C4/2 D4/4 E4/4 F4/4 G4/4 A4/2'],
  ['2/4', '|d,r.-,m:f', 'C4/4 D4/2 E4/4 F4'],
  ['2/4', '|d‘r‘m:f', 'C4/3 D4/3 E4/3 F4'],
  ['2/4', '|d.r.m:f', 'C4/3 D4/3 E4/3 F4'],
  ['2/4', '| : .s', 'R*3/2 G4/2'],
  ['2/4', '|x:␣.s', 'R*3/2 G4/2'],
  ['2/4', '|d:r|-:m', 'C4 D4*2 E4'],
  ['2/4', '|[d:r]|m^:-', 'C4_ D4 E4*2^'],
])('in %s, reads the rhythm of %s', (timeSig, row, notes) => {
  expectNotes(`Time: ${timeSig}\n${row}`, notes);
});

test.each(["d'", 'd’', 'd¹'])('reads %s as the high octave', name => {
  expectNotes(`${name}:t`, 'C5 B4');
});

test.each(['s,', 's₁', 's1'])('reads %s as the low octave', name => {
  expectNotes(`${name}:d`, 'G3 C4');
});

test.each([
  ['s,.l,:d', 'G3/2 A3/2 C4'],
  ['d:s,', 'C4 G3'],
  ['s,,l,.t,:d', 'G3/4 A3/4 B3/2 C4'],
  ['s,.,l,:d', 'G3*3/4 A3/4 C4'],
])('tells octave commas from quarter commas in %s', (row, notes) => {
  expectNotes(row, notes);
});

test('reads every scheme of chromatic names', () => {
  expectNotes(
    'de:di:ra:re:ri:ma:fe:fi:ba:se:si:lo:la:le:ta',
    'C#4 C#4 Db4 D#4 D#4 Eb4 F#4 F#4 F#4 G#4 G#4 Ab4 Ab4 A#4 Bb4',
  );
});

test('keeps the spelling of a chromatic name', () => {
  const [{ notes }] = importSolfa('re:ma:se:la').parts;

  expect(notes.map(note => note.spelling)).toEqual(['D', 'E', 'G', 'A']);
});

test('reads re and la as scale notes among other full names', () => {
  expectNotes('Do re mi fa so la ti', 'C4 D4 E4 F4 G4 A4 B4');
});

test('gives a pulse to each note of a row without marks', () => {
  expectNotes('d d s s l l s -', 'C4 C4 G4 G4 A4 A4 G4*2');
});

test('lowers tenor and bass by an octave', () => {
  expectNotes('Doh is G\nT: m:s\nB: d,:s,', { T: 'B3 D4', B: 'G2 D3' });
});

test('lowers a melody for a low voice by an octave', () => {
  expectNotes('Voice: low\nd:s', 'C3 G3');
});

test('names the notes after a key change from the new doh', () => {
  expectNotes(
    'Doh is Ab\n|d:r!m:r|\nDoh is Eb\n|(r)s:s!s:l',
    'Ab4 Bb4 C5 Bb4 Bb4 Bb4 Bb4 C5',
  );
});
