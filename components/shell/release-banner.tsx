/** Phones get a new release from their store. */
export function ReleaseBanner(): null {
  return null;
}
