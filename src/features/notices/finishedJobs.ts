import type { Job } from '../../api/endpoints.generated';

function isFinished(job: Job): boolean {
  return job.state === 'done' || job.state === 'failed';
}

/** Returns a job that was running in `before` and has ended in `after`, unless the user cancelled it. */
export function findNewlyFinishedJob(
  before: Record<string, Job>,
  after: Record<string, Job>,
): Job | undefined {
  return Object.values(after).find(
    job =>
      job.id in before &&
      !isFinished(before[job.id]) &&
      isFinished(job) &&
      job.error !== 'cancelled',
  );
}
