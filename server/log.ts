export interface Log {
  info(message: string): void;
  warn(message: string): void;
  error(message: string): void;
}

const EMAIL_ADDRESS = /[\w.%+'-]{1,254}@[\w-]+(\.[\w-]+)+/g;

/**
 * Timestamped lines, on standard error unless told otherwise. E-mail addresses are masked here
 * because mail servers and databases quote them in their errors.
 */
export function createLog(write: (line: string) => void = console.error): Log {
  const at = (level: string) => (message: string) =>
    write(`${new Date().toISOString()} ${level} ${message.replace(EMAIL_ADDRESS, '[e-mail]')}`);
  return { info: at('INFO'), warn: at('WARN'), error: at('ERROR') };
}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
