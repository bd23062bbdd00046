declare module 'saxen' {
  export class Parser {
    on(
      event: 'openTag',
      listener: (
        name: string,
        getAttributes: () => Record<string, string>,
      ) => void,
    ): this;
    on(event: 'closeTag', listener: () => void): this;
    on(event: 'text' | 'cdata', listener: (text: string) => void): this;
    /** `line` is zero-based and relative to the chunk being written. */
    on(
      event: 'error',
      listener: (error: Error, getContext: () => { line: number }) => void,
    ): this;
    write(chunk: string): this;
    end(): void;
  }
}
