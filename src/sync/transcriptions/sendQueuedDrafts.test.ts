import {
  buildAccount,
  buildFailure,
  buildJob,
  mockServer,
  startSignedInDevice,
} from '../testing/mockServer';
import { getDraftPath } from './draft';
import { createDraft } from './draftActions';
import { receiveJob, refreshJobs } from './jobActions';
import { sendQueuedDrafts } from './sendQueuedDrafts';
import { selectDraft } from './transcriptionSelectors';
import { changeDraft, queueDraft } from './transcriptionsSlice';

const FIRST_CHUNK = 'PUT /media/job/chunks/0';
const LAST_CHUNK = 'PUT /media/job/chunks/1';

const buildUpload = receivedChunkCount => ({
  chunkSizeBytes: 4,
  chunkCount: 2,
  receivedChunkCount,
});

let device;
let draftId;
const getDraft = () => selectDraft(device.getState(), draftId);
const getJob = () => device.getState().transcriptions.jobs.job;

async function sendDrafts(handlers = {}) {
  const routes = mockServer({
    'GET /account': () => buildAccount('ada'),
    'POST /media': () => buildUpload(0),
    [FIRST_CHUNK]: () => buildUpload(1),
    [LAST_CHUNK]: () => buildUpload(2),
    'POST /jobs': () => buildJob(),
    ...handlers,
  });
  await Promise.allSettled([device.dispatch(sendQueuedDrafts())]);
  return routes;
}

beforeEach(async () => {
  device = await startSignedInDevice();
  await device.files.writeFile(
    getDraftPath(device.files, 'take.wav'),
    new Uint8Array(6),
  );
  draftId = device.dispatch(
    createDraft({
      source: 'mic',
      fileName: 'take.wav',
      title: 'Take',
      durationSec: 2,
    }),
  );
  device.dispatch(changeDraft({ id: draftId, jobId: 'job' }));
  device.dispatch(queueDraft(draftId));
});

describe('sending', () => {
  test('nothing is uploaded when the quota is exhausted', async () => {
    const routes = await sendDrafts({
      'GET /account': () =>
        buildAccount('ada', { refusal: 'weekly_quota_exhausted' }),
    });
    expect(routes).toEqual(['GET /account']);
  });

  test('a refused draft returns to the user with the reason', async () => {
    await sendDrafts({ 'POST /jobs': () => buildFailure('fair_use_reached') });
    expect(getDraft()).toMatchObject({
      status: 'editing',
      refusal: 'fair_use_reached',
    });
  });

  test('a draft whose file is gone returns to the user', async () => {
    device.files.contents.clear();
    await sendDrafts();
    expect(getDraft().refusal).toBe('recording_missing');
  });

  test('a draft stays queued after a lost connection', async () => {
    await sendDrafts({
      [LAST_CHUNK]: () =>
        Promise.reject(new TypeError('Network request failed')),
    });
    expect(getDraft().status).toBe('queued');
  });

  test('an upload that the server has expired is sent again', async () => {
    await sendDrafts({ 'POST /jobs': () => buildFailure('upload_incomplete') });
    expect(await sendDrafts()).toContain(FIRST_CHUNK);
  });

  test('cancelling stops the upload after the current chunk', async () => {
    const routes = await sendDrafts({
      [FIRST_CHUNK]: () => {
        device.dispatch(changeDraft({ id: draftId, status: 'editing' }));
        return buildUpload(1);
      },
    });
    expect(routes.at(-1)).toBe(FIRST_CHUNK);
  });

  test('a job created while the user cancelled is dismissed', async () => {
    const routes = await sendDrafts({
      'POST /jobs': () => {
        device.dispatch(changeDraft({ id: draftId, status: 'editing' }));
        return buildJob();
      },
    });
    await new Promise(setImmediate);
    expect(routes.at(-1)).toBe('DELETE /jobs/job');
  });

  test('a draft that is queued during an upload is sent under its latest job id', async () => {
    const id = device.dispatch(
      createDraft({
        source: 'mic',
        fileName: 'take.wav',
        title: 'Second',
        durationSec: 2,
      }),
    );
    const routes = await sendDrafts({
      [LAST_CHUNK]: () => {
        device.dispatch(changeDraft({ id, jobId: 'retry', status: 'queued' }));
        return buildUpload(2);
      },
    });
    expect(routes).toContain('PUT /media/retry/chunks/0');
  });

  test('typed words are sent hyphenated', async () => {
    device.dispatch(changeDraft({ id: draftId, words: 'Holy Lord' }));
    let newJob;
    await sendDrafts({
      'POST /jobs': async request => {
        newJob = await request.json();
        return buildJob();
      },
    });
    expect(newJob.words).toBe('Ho-ly Lord');
  });
});

describe('after the job is created', () => {
  const finishedJob = buildJob({ state: 'done', open: false, revision: 3 });
  beforeEach(() => sendDrafts());

  test('success deletes the recording', () => {
    device.dispatch(receiveJob(finishedJob));
    expect(device.files.contents.size).toBe(0);
  });

  test('failure keeps the recording', () => {
    device.dispatch(receiveJob(buildJob({ state: 'failed', revision: 3 })));
    expect(device.files.contents.size).toBe(1);
  });

  test('a dismissed failure can be sent again as a new job', () => {
    device.dispatch(
      receiveJob(buildJob({ state: 'failed', open: false, revision: 3 })),
    );
    expect(getDraft()).toMatchObject({
      status: 'editing',
      jobId: expect.not.stringMatching(/^job$/),
    });
  });

  test('a late update does not reopen a finished job', () => {
    device.dispatch(receiveJob(finishedJob));
    device.dispatch(receiveJob(buildJob({ state: 'analysing', revision: 2 })));
    expect(getJob()).toEqual(finishedJob);
  });

  test('the recording of a job that the server has purged returns to the user', async () => {
    mockServer({
      'GET /jobs': () => ({ jobs: [] }),
      'GET /jobs/job': () => buildFailure('not_found'),
    });
    await device.dispatch(refreshJobs());
    expect(getDraft().status).toBe('editing');
  });

  test('a refresh finds a job that finished while the app was closed', async () => {
    mockServer({
      'GET /jobs': () => ({ jobs: [] }),
      'GET /jobs/job': () => finishedJob,
    });
    await device.dispatch(refreshJobs());
    expect(getJob()).toEqual(finishedJob);
  });
});
