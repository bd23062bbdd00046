import { randomUUID } from 'node:crypto';
import { getPorts, HOST } from './ports';

type Environment = Record<string, string> &
  Record<'DATABASE_URL' | 'REDIS_URL', string>;

export function createDevelopmentEnvironment(): Environment {
  const ports = getPorts();
  return {
    DATABASE_URL:
      process.env.DATABASE_URL ?? `postgres://${HOST}:5432/dohray_dev`,
    REDIS_URL: process.env.REDIS_URL ?? `redis://${HOST}:6379`,
    LISTEN_ADDRESS: `${HOST}:${ports.api}`,
    SMTP_PORT: String(ports.smtp),
  };
}

/** The end-to-end tests share the development servers but none of their data. */
export function createTestEnvironment(): Environment {
  const environment = createDevelopmentEnvironment();
  const databaseUrl = new URL(environment.DATABASE_URL);
  databaseUrl.pathname = '/dohray_e2e';
  return {
    ...environment,
    DATABASE_URL: databaseUrl.href,
    REDIS_NAMESPACE: `dohray-e2e-${randomUUID()}`,
    MEDIA_DIRECTORY: '../build/e2e-media',
    // A test can delay its job, which then occupies a worker.
    WORKER_CONCURRENCY: '16',
    LOG_LEVEL: 'warn',
  };
}
