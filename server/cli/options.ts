import { InvalidArgumentError } from 'commander';

export const DEFAULT_DATA_DIR = '.data';

export function parsePort(text: string): number {
  const port = Number(text);
  if (!/^\d+$/.test(text) || port > 65535)
    throw new InvalidArgumentError('Use a number up to 65535.');
  return port;
}
