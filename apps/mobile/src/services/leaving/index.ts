/** Holds back the ways out that the navigator never hears of, until the returned function is called. Only a browser has any. */
export function guardLeaving(_mayLeave: () => Promise<boolean>, _released: () => boolean): () => void {
  return () => undefined;
}
