/** Half of a code. The server issues no 0, 1, I or O. */
const HALF = '[2-9A-HJ-NP-Z]{4}';
const CODE_PATTERN = new RegExp(`^${HALF}${HALF}$`, 'i');
const LINK_PATTERN = new RegExp(`/join/(${HALF}${HALF})\\b`, 'i');
/** The lookahead lets matches overlap, as in "here K7RM 4PXD". */
const CANDIDATE_PATTERN = new RegExp(
  `\\b(?=(${HALF})[\\s-]?(${HALF})\\b)`,
  'gi',
);

/** Reads the code of `dohray://join/CODE`, or of an invite page's address. */
export function parseInviteLink(text: string): string | undefined {
  return LINK_PATTERN.exec(text)?.[1].toUpperCase();
}

/** Zero for a candidate that reads as ordinary words. */
function scoreCandidate(candidate: string): number {
  const digitCount = candidate.replace(/\D/g, '').length;
  return digitCount + (candidate === candidate.toUpperCase() ? 1 : 0);
}

function findCodeInMessage(message: string): string | undefined {
  const [bestCandidate] = [...message.matchAll(CANDIDATE_PATTERN)]
    .map(([, firstHalf, secondHalf]) => firstHalf + secondHalf)
    .filter(candidate => scoreCandidate(candidate) > 0)
    .sort((first, second) => scoreCandidate(second) - scoreCandidate(first));
  return bestCandidate?.toUpperCase();
}

/** Finds the code in what a user typed or pasted: the code alone, a link or a whole message. */
export function extractInviteCode(text: string): string | undefined {
  const compactText = text.replace(/[\s-]/g, '');
  return CODE_PATTERN.test(compactText)
    ? compactText.toUpperCase()
    : parseInviteLink(text) ?? findCodeInMessage(text);
}

/** @example formatInviteCode('K7RM4PXD') // "K7RM 4PXD" */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
