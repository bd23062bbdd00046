/** The entry point that checkParity.ts runs on the Hermes VM. */
import { runParityCases, type SampleFiles } from './parityCases';

declare const input: SampleFiles;
declare function print(line: string): void;

runParityCases(input).then(
  results => print(JSON.stringify({ results })),
  (error: Error) => print(JSON.stringify({ errorStack: error.stack })),
);
