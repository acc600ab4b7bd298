import { hash } from 'node:crypto';

/** A number from 0 up to 1 that is always the same for the same labels, so that sample data never shuffles. */
export function chance(...labels: (string | number)[]): number {
  return Number.parseInt(hash('md5', labels.join()).slice(0, 8), 16) / 2 ** 32;
}

export function between(low: number, high: number, ...labels: (string | number)[]): number {
  return low + Math.floor(chance(...labels) * (high - low + 1));
}

export function oneOf<Option>(options: readonly Option[], ...labels: (string | number)[]): Option {
  return options[between(0, options.length - 1, ...labels)] as Option;
}
