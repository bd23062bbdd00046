declare module 'saxen' {
  interface ParserEvents {
    openTag(name: string, getAttributes: () => Record<string, string>): void;
    closeTag(): void;
    text(rawText: string): void;
    cdata(text: string): void;
    /** `line` is zero-based and relative to the chunk being written. */
    error(error: Error, getContext: () => { line: number }): void;
  }

  export class Parser {
    on<Name extends keyof ParserEvents>(
      name: Name,
      listener: ParserEvents[Name],
    ): this;
    write(chunk: string): this;
    end(): void;
  }
}
