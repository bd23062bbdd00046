import { account } from './account';
import { auth } from './auth';
import { choir } from './choir';
import { common } from './common';
import { editor } from './editor';
import { errors } from './errors';
import { exporting } from './exporting';
import { hymns } from './hymns';
import { importing } from './importing';
import { jobs } from './jobs';
import { library } from './library';
import { link } from './link';
import { newSheet } from './newSheet';
import { notation } from './notation';
import { notices } from './notices';
import { paywall } from './paywall';
import { pdf } from './pdf';
import { practice } from './practice';
import { record } from './record';
import { sheet } from './sheet';
import { upload } from './upload';
import { writeSolfa } from './writeSolfa';

export const en = {
  account,
  auth,
  choir,
  common,
  editor,
  errors,
  exporting,
  hymns,
  importing,
  jobs,
  library,
  link,
  newSheet,
  notation,
  notices,
  paywall,
  pdf,
  practice,
  record,
  sheet,
  upload,
  writeSolfa,
} as const;
