import { getSafeFileName } from './sharing';

const getPdfName = title =>
  getSafeFileName({ title, extension: 'pdf', mimeType: 'application/pdf' });

test('keeps accented letters', () => {
  expect(getPdfName('Ẹ́ ṣeun Olúwa')).toBe('Ẹ́ ṣeun Olúwa.pdf');
});

test('replaces path separators and URL delimiters', () => {
  expect(getPdfName('../Psalm 23: 100% #2?')).toBe('Psalm 23 100 2.pdf');
});

test('names a title without usable characters after the app', () => {
  expect(getPdfName('???')).toBe('Dohray.pdf');
});

test('fits a long title into 255 bytes', () => {
  expect(Buffer.byteLength(getPdfName('𝄞'.repeat(200)))).toBeLessThan(256);
});
