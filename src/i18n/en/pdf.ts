export const pdf = {
  title: 'Print or share a PDF',
  message: '{{keyHeading}}, as on your screen.',
  parts: 'Parts',
  paper: 'Paper',
  papers: { a4: 'A4', letter: 'US Letter' },
  create: 'Make the PDF',
  failed:
    'We couldn’t make the PDF. Check that this phone has some free space, then try again.',
} as const;
