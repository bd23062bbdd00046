import {
  buildFailure,
  mockServer,
  startSignedInDevice,
} from '../testing/mockServer';
import { downloadRecording } from './recordings';

const ROUTE = 'GET /sheets/sheet/recording';
const bytes = Uint8Array.of(0xff, 0xfb, 0x00);

test('a downloaded recording is available offline', async () => {
  const device = await startSignedInDevice();
  mockServer({ [ROUTE]: () => new Response(bytes) });
  await device.dispatch(downloadRecording('sheet'));
  mockServer({});
  const path = await device.dispatch(downloadRecording('sheet'));
  expect(await device.files.readFile(path)).toEqual(bytes);
});

test("a refused download reports the server's code", async () => {
  const device = await startSignedInDevice();
  mockServer({ [ROUTE]: () => buildFailure('not_found') });
  await expect(device.dispatch(downloadRecording('sheet'))).rejects.toEqual({
    code: 'not_found',
  });
});
