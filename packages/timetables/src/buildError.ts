// A fault in the builder's input, which the command prints without a stack trace.

export class BuildError extends Error {
  constructor(place: string, cause: string, line?: number) {
    super(`${place}${line ? `, line ${line}` : ''}: ${cause}`);
  }
}

/** Places a library's or the system's error. One already placed is kept. */
export const placeError = (place: string, error: unknown): BuildError =>
  error instanceof BuildError
    ? error
    : new BuildError(place, (error as Error).message);
