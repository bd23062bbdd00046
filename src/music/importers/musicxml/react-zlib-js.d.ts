declare module 'react-zlib-js' {
  interface InflateStream {
    on(event: 'data', listener: (chunk: Uint8Array) => void): this;
    on(event: 'error', listener: (error: Error) => void): this;
    on(event: 'end', listener: () => void): this;
    write(chunk: Uint8Array, onWritten: () => void): boolean;
    end(): void;
  }

  export function createInflateRaw(): InflateStream;
}
