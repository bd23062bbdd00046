/**
 * The first hymn number of each source. Our edition numbers its own files from
 * 1. A collection's number follows from a file's position among the
 * public-domain files of the pinned commit, so that leaving out a duplicate or
 * an unreadable file renumbers nothing.
 */
export const FIRST_NUMBERS = {
  openHymnal: 101,
  freeHymnsTexts: 401,
  editionTunes: 451,
  freeHymnsTunes: 501,
};
