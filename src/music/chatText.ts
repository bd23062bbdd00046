/** What chat apps and their users add to solfa and words. */

const CLOCK = String.raw`\d{1,2}:\d\d(?::\d\d)?`;
const DATE = String.raw`\d{1,4}[/.-]\d\d?[/.-]\d{1,4}`;
const MERIDIEM = String.raw`[^\S\n]?[ap]\.?m\.?`;
const SENDER = String.raw`[^:\n]{1,40}:`;

/** They apply in order, so that an invisible character does not hide the start of a line. */
const MARKUP_PATTERNS = [
  // Control characters, direction marks and joiners.
  /[^\s -\uffff]|[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g,
  // WhatsApp's copied and exported messages, and Telegram's copied ones.
  new RegExp(String.raw`^ *\[\d[^\]\n]{4,30}\] ${SENDER}`, 'gm'),
  new RegExp(`^ *${DATE},? ${CLOCK}(?:${MERIDIEM})? - ${SENDER}`, 'gim'),
  new RegExp(String.raw`^.{1,40}, \[${DATE}[^\]\n]{0,20}\]`, 'gm'),
  // A bare time after text is kept, because "John 3:16" is a title.
  new RegExp(String.raw`(?:^${CLOCK}|\b${CLOCK}${MERIDIEM})$`, 'gim'),
  /^Forwarded(?: many times)?$|<(?:This message was edited|Media omitted)>/gm,
  // Emoji, but not the musical signs from U+2669 to U+266F.
  /[\ud83c-\ud83e][\udc00-\udfff]|[\u2600-\u2668\u2670-\u27bf]|\ufe0f/g,
  // Bold, code, bullets and quotations. A final "*2" is a repeat count.
  /\*(?![2-9]$)|```|•|^(?:> ?|- (?=[a-z]))/gim,
];
/** The marks of a style around a whole line. Inside a line, they belong to solfa. */
const STYLED_LINE_PATTERN = /^([_~`])([a-z][^_~`\n]*[^\s_~-])\1$/gim;

const COUNT = '[x×*] ?[2-9]|[2-9] ?(?:[x×]|ce|ice|times)';
const COUNT_WORD = 'twice|thrice|repeat|bis';
/** Without brackets, a word such as "repeat" counts only after a solfa letter or mark. */
const REPEAT_COUNT_PATTERN = new RegExp(
  String.raw`(?:[([] ?(?:(?:repeat )?(?:${COUNT})|${COUNT_WORD}) ?[)\]]` +
    String.raw`|(?<=^|[\s|/)])(?:${COUNT})` +
    String.raw`|(?<=(?:\b[drmfslt]|[|/-]) )(?:${COUNT_WORD}))\.?$`,
  'i',
);

/** Replaces markup with spaces, which keeps every other character at its offset. */
export function blankChatMarkup(text: string): string {
  return MARKUP_PATTERNS.reduce(
    (plainText, pattern) =>
      plainText.replace(pattern, markup => ' '.repeat(markup.length)),
    text,
  ).replace(STYLED_LINE_PATTERN, ' $2 ');
}

export interface CountedLine {
  text: string;
  /** How often the line is sung, when it says so. */
  repeatCount?: number;
}

/** Takes a count such as "x2", "(2ce)" or "(twice)" off the end of the trimmed `line`. */
export function splitRepeatCount(line: string): CountedLine {
  const match = REPEAT_COUNT_PATTERN.exec(line);
  if (!match) {
    return { text: line };
  }
  const wordCount = /thrice/i.test(match[0]) ? 3 : 2;
  return {
    text: line.slice(0, match.index).trimEnd(),
    repeatCount: Number(/\d/.exec(match[0])?.[0] ?? wordCount),
  };
}
