/** Constants of the Standard MIDI File format, shared by its importer and exporter. */

/** The high four bits of a channel message, or a whole system status byte. */
export const MIDI_STATUS = {
  noteOff: 0x80,
  noteOn: 0x90,
  programChange: 0xc0,
  channelPressure: 0xd0,
  systemExclusive: 0xf0,
  systemEscape: 0xf7,
  meta: 0xff,
};

export const META_TYPE = {
  text: 0x01,
  copyright: 0x02,
  trackName: 0x03,
  instrumentName: 0x04,
  lyric: 0x05,
  endOfTrack: 0x2f,
  tempo: 0x51,
  timeSignature: 0x58,
  keySignature: 0x59,
  sequencerSpecific: 0x7f,
};

/**
 * Starts our sequencer-specific event, which holds the written time signature of
 * bars that have another length. 0x7d is the identifier for private use.
 */
export const WRITTEN_TIME_PREFIX = [0x7d, 0x44, 0x54];

export const MICROSECONDS_PER_MINUTE = 60_000_000;
