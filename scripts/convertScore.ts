/** Converts a score file with the app's own importers and exporters. See docs/import-export.md. */

import { runConversion } from './convertScore/runConversion';

runConversion(process.argv.slice(2)).then(
  ({ output, notices }) => {
    notices.forEach(notice => console.error(`warning: ${notice}`));
    process.stdout.write(output);
  },
  (error: Error) => {
    console.error(`error: ${error.message}`);
    process.exitCode = 1;
  },
);
