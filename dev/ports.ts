export const HOST = '127.0.0.1';

type Ports = Record<'api' | 'metro' | 'preview' | 'inbox' | 'smtp', number>;

export function getPorts(offset = Number(process.env.PORT_OFFSET ?? 0)): Ports {
  return {
    api: 8080 + offset,
    metro: 8081 + offset,
    preview: 8082 + offset,
    inbox: 8025 + offset,
    smtp: 1025 + offset,
  };
}

export function getLocalUrl(port: number): string {
  return `http://${HOST}:${port}`;
}
