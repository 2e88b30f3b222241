import { pino, type DestinationStream, type Logger } from 'pino';

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: {
        // An allowlist: a PostgreSQL error's other fields quote the failing row or hold the connection.
        err: ({ name, code, stack }: NodeJS.ErrnoException) => ({ name, code, stack }),
      },
    },
    destination,
  );
}
