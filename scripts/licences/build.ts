import fs from 'node:fs';
import path from 'node:path';
import { collectNotices } from './collectNotices';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_PATH = path.join(
  PROJECT_DIRECTORY,
  'assets/licences/generated/notices.json',
);

fs.mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
fs.writeFileSync(
  OUTPUT_PATH,
  JSON.stringify(collectNotices(PROJECT_DIRECTORY)),
);
