import { once } from 'node:events';
import { connect } from 'node:net';
import which from 'which';

const PROGRAMS = ['go', 'ffmpeg'];

const SERVERS = [
  { name: 'PostgreSQL', variable: 'DATABASE_URL', defaultPort: 5432 },
  { name: 'Redis', variable: 'REDIS_URL', defaultPort: 6379 },
] as const;

type ServerUrls = Record<(typeof SERVERS)[number]['variable'], string>;

async function isListening(host: string, port: number): Promise<boolean> {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Returns one line that names the first missing prerequisite, if any. */
export async function findMissingPrerequisite(
  serverUrls: ServerUrls,
): Promise<string | undefined> {
  const program = PROGRAMS.find(name => !which.sync(name, { nothrow: true }));
  if (program) {
    return `${program} is not on the PATH: install it first.`;
  }
  for (const { name, variable, defaultPort } of SERVERS) {
    const url = new URL(serverUrls[variable]);
    const port = Number(url.port || defaultPort);
    const isUnixSocket = url.hostname === '';
    if (!isUnixSocket && !(await isListening(url.hostname, port))) {
      return `${name} is not listening on ${url.hostname}:${port}: start it, or set ${variable}.`;
    }
  }
}
