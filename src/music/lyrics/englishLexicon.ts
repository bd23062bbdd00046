/** Words common in hymns that the spelling rules divide wrongly, as they are sung. */
const HYPHENATED_WORDS = `
  aisle al-le-lu-ia al-might-y an-oth-er an-y be-yond bless-ed bod-y broth-er
  busi-ness cha-os cher-u-bim cit-y crea-ture crook-ed de-i-ty de-liv-er de-o
  em-man-u-el em-ma-us eve-ning ev-er ev-ery fi-er-y for-ev-er for-ev-er-more
  for-giv-en gath-er geth-sem-a-ne giv-en glo-ri-a ha-des hal-le-lu-jah heav-en
  heav-en-ly hon-or hon-our im-man-u-el isle is-ra-el jes-se ju-de-a man-y
  mes-si-ah might-y moth-er na-ked nev-er no-ah no-el o-ri-ent oth-er pit-y
  prayer pres-ence pres-ent prom-ise proph-et qui-et read-y ris-en riv-er
  rug-ged sab-a-oth sav-ior sav-iour sev-en shad-ow shep-herd sove-reign
  spir-it treas-ure trin-i-ty up-on ver-y what-ev-er when-ev-er wher-ev-er
  who-ev-er who-so-ev-er wick-ed with-in with-out wretch-ed
`;

export const ENGLISH_LEXICON = new Map(
  HYPHENATED_WORDS.trim()
    .split(/\s+/)
    .map(word => [word.replace(/-/g, ''), word.split('-')]),
);
