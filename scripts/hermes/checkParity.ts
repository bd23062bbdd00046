/** `npm run test:hermes`. Fails when a pure module gives another result on Hermes than on Node. */
import assert from 'node:assert/strict';
import path from 'node:path';
import { runParityCases } from './parityCases';
import { runOnHermes } from './runOnHermes';
import { createSampleFiles } from './sampleFiles';

interface HermesOutput {
  results?: Record<string, string>;
  errorStack?: string;
}

async function checkParity(): Promise<void> {
  const samples = createSampleFiles();
  const expectedResults = await runParityCases(samples);
  const { results, errorStack }: HermesOutput = JSON.parse(
    await runOnHermes(path.join(__dirname, 'parityEntry.ts'), samples),
  );
  assert(results, `A case threw on Hermes: ${errorStack}`);
  for (const [name, expected] of Object.entries(expectedResults)) {
    assert.deepEqual({ [name]: results[name] }, { [name]: expected });
  }
  console.log(`${Object.keys(results).length} cases agree on Node and Hermes`);
}

void checkParity();
