import { formatPart } from '../../testing/formatPart';
import {
  buildMusicXml,
  buildXmlLyric,
  buildXmlNote,
  importMusicXml,
} from '../testing/files';

const WHOLE_NOTE = buildXmlNote('C4', 4);
const BACKUP = '<backup><duration>4</duration></backup>';

function importMeasures(...measures) {
  return importMusicXml(buildMusicXml({ Choir: measures })).score;
}

test('durations follow the divisions', () => {
  const score = importMeasures(
    `<attributes><divisions>6</divisions></attributes>${buildXmlNote(
      'C4',
      2,
    )}${buildXmlNote('Bb4', 22)}`,
  );
  expect(formatPart(score)).toBe('C4/3 Bb4*11/3');
});

test.each([
  ['a chord', buildXmlNote('G4', 4) + buildXmlNote('E4', 4, '<chord/>')],
  [
    'a second voice',
    buildXmlNote('G4', 4) + BACKUP + buildXmlNote('E4', 4, '<voice>2</voice>'),
  ],
  [
    'a second staff',
    buildXmlNote('G4', 4) + BACKUP + buildXmlNote('E4', 4, '<staff>2</staff>'),
  ],
])('%s gives a second part', (_, measure) => {
  expect(formatPart(importMeasures(measure), 'A')).toBe('E4*4');
});

test.each([
  ['a tie', '<tie type="start"/>', '', 'C4*2~ C4*2'],
  [
    'a slur',
    '<notations><slur type="start"/></notations>',
    '<notations><slur type="stop"/></notations>',
    'C4*2_ C4*2',
  ],
  ['a fermata', '', '<notations><fermata/></notations>', 'C4*2 C4*2^'],
  ['a grace note as nothing', '<grace/>', '', 'C4*2'],
  [
    "a grace note's syllable on the main note",
    `<grace/>${buildXmlLyric('Lord')}`,
    '',
    'C4*2=Lord',
  ],
  [
    'a cue note with a syllable as sung',
    `<cue/>${buildXmlLyric('O')}`,
    '',
    'C4*2=O C4*2',
  ],
  [
    'styled runs as one syllable',
    '<lyric><text>L</text><text>ORD</text></lyric>',
    '',
    'C4*2=LORD C4*2',
  ],
  ['a cue note as a rest', '<cue/>', '', 'R*2 C4*2'],
  [
    'a word in syllables',
    '<lyric><syllabic>begin</syllabic><text>A</text></lyric>',
    buildXmlLyric('men'),
    'C4*2=A- C4*2=men',
  ],
  [
    'an elision',
    '<lyric><text>the</text><elision/><text>e</text></lyric>',
    '',
    'C4*2=the e C4*2',
  ],
  [
    'entities and CDATA',
    buildXmlLyric('&lt;&#x1E900;'),
    buildXmlLyric('<![CDATA[&lt;]]>'),
    'C4*2=<𞤀 C4*2=&lt;',
  ],
])('reads %s', (_, firstContent, secondContent, expected) => {
  const score = importMeasures(
    buildXmlNote('C4', 2, firstContent) + buildXmlNote('C4', 2, secondContent),
  );
  expect(formatPart(score)).toBe(expected);
});

test.each([
  [['part1verse1', 'part1verse2', 'part1verse3']],
  [['first', 'second', 'third']],
  [['1', '1', '1']],
  [['2', '4', '6']],
])('verses labelled %j are three ordered lines', labels => {
  const lyrics = ['one', 'two', 'three'].map((text, index) =>
    buildXmlLyric(text, labels[index]),
  );
  const [note] = importMeasures(buildXmlNote('C4', 4, lyrics.join(''))).parts[0]
    .notes;
  expect(note).toMatchObject({
    syllable: 'one',
    laterSyllables: ['two', 'three'],
  });
});

test('a triplet in 256 divisions is made exact', () => {
  const notes = [85, 85, 86].map(duration => buildXmlNote('C4', duration));
  const score = importMeasures(
    `<attributes><divisions>256</divisions></attributes>${notes.join('')}`,
  );
  expect(formatPart(score)).toBe('C4/3 C4/3 C4/3');
});

test('a transposing part is read at sounding pitch', () => {
  const score = importMeasures(
    '<attributes><key><fifths>2</fifths></key>' +
      '<transpose><diatonic>-1</diatonic><chromatic>-2</chromatic></transpose></attributes>' +
      buildXmlNote('F#4', 4),
  );
  expect(score).toMatchObject({
    keyFifths: 0,
    parts: [{ notes: [{ midiPitch: 64, spelling: 'E' }] }],
  });
});

test('a composite time signature is added up', () => {
  const time =
    '<beats>3</beats><beat-type>8</beat-type><beats>1+1</beats><beat-type>4</beat-type>';
  expect(
    importMeasures(`<attributes><time>${time}</time></attributes>${WHOLE_NOTE}`)
      .timeSig,
  ).toBe('7/8');
});

test('a dotted metronome mark is converted to quarter notes', () => {
  const mark =
    '<beat-unit>quarter</beat-unit><beat-unit-dot/><per-minute>c. 60</per-minute>';
  const direction = `<direction><direction-type><metronome>${mark}</metronome></direction-type></direction>`;
  expect(importMeasures(direction + WHOLE_NOTE).tempoBpm).toBe(90);
});

test('a jump that is only printed is taken at the end of its bar', () => {
  const direction =
    '<direction><direction-type><words>Da Capo</words></direction-type></direction>';
  expect(importMeasures(WHOLE_NOTE, direction + WHOLE_NOTE).bars[1].jump).toBe(
    'daCapo',
  );
});

test("a silent part's whole rest does not lengthen the pickup", () => {
  const { score } = importMusicXml(
    buildMusicXml({
      Soprano: [buildXmlNote('G4'), WHOLE_NOTE],
      Alto: ['<note><rest/><duration>4</duration></note>', WHOLE_NOTE],
    }),
  );
  expect(score.bars[0]).toEqual({ number: 0, durationBeats: 1 });
});

test('a whole rest does not lengthen a bar of 3/4', () => {
  const time =
    '<attributes><time><beats>3</beats><beat-type>4</beat-type></time></attributes>';
  const score = importMeasures(
    time + buildXmlNote('C4', 3),
    '<note><rest/><duration>4</duration></note>',
  );
  expect(score.bars[1].durationBeats).toBe(3);
});

test('the key comes from the sung part, not from a horn above it', () => {
  const { score } = importMusicXml(
    buildMusicXml({
      Horn: [WHOLE_NOTE],
      Voice: [
        '<attributes><key><fifths>-3</fifths></key></attributes>' +
          buildXmlNote('G4', 4, buildXmlLyric('Lord')),
      ],
    }),
  );
  expect(score.keyFifths).toBe(-3);
});

test('reads a timewise document', () => {
  const measure = `<measure><part id="1">${buildXmlNote(
    'G4',
    4,
  )}</part><part id="2">${WHOLE_NOTE}</part></measure>`;
  const { score } = importMusicXml(
    `<score-timewise>${measure}${measure}</score-timewise>`,
  );
  expect(score.parts.map(part => formatPart(score, part.name))).toEqual([
    'G4*4 | G4*4',
    'C4*4 | C4*4',
  ]);
});

test('reports unpitched notes', () => {
  const document = buildMusicXml({
    Voice: [WHOLE_NOTE],
    Drum: ['<note><unpitched/><duration>4</duration></note>'],
  });
  expect(importMusicXml(document).warnings).toEqual(['percussionOmitted']);
});

test('does not expand declared entities', () => {
  const doctype = '<!DOCTYPE score-partwise [<!ENTITY word "expanded">]>';
  const { score } = importMusicXml(
    doctype +
      buildMusicXml({
        Voice: [buildXmlNote('C4', 4, buildXmlLyric('&word;'))],
      }),
  );
  expect(score.parts[0].notes[0].syllable).toBe('&word;');
});

test.each([
  ['invalidSyntax', '<note></rest>', { line: 4 }],
  ['invalidPitch', buildXmlNote('H4'), { bar: 2 }],
  ['invalidDuration', buildXmlNote('C4', -1), { bar: 2 }],
  [
    'invalidKey',
    '<attributes><key><fifths>many</fifths></key></attributes>',
    { bar: 2 },
  ],
  ['nestingTooDeep', '<a>'.repeat(100), {}],
])('raises %s with its location', (code, measure, location) => {
  expect(() => importMeasures(WHOLE_NOTE, measure)).toThrow(
    expect.objectContaining({ code, location }),
  );
});

test('counts lines across chunks of a long document', () => {
  expect(() =>
    importMeasures(...Array(1000).fill(WHOLE_NOTE), '</oops>'),
  ).toThrow('line 1003:');
});

test('refuses XML that is not a score', () => {
  expect(() => importMusicXml('<html/>')).toThrow(
    expect.objectContaining({ code: 'unsupportedFormat' }),
  );
});
