// saxen publishes no type declarations. These cover the part of its API that the app calls.
declare module 'saxen' {
  export class Parser {
    on(
      event: 'openTag',
      listener: (name: string, getAttributes: () => Record<string, string>) => void,
    ): this;
    on(event: 'closeTag' | 'text' | 'cdata', listener: (value: string) => void): this;
    on(event: 'error' | 'warn', listener: (error: Error) => void): this;
    write(chunk: string): this;
    end(): Error | null;
  }

  /** Decodes the five predefined entities and character references up to U+FFFF. */
  export function decode(text: string): string;
}
