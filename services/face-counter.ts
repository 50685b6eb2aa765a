export type FaceCounter = {
  /** How many faces a photo shows, or null if the detector failed. */
  count: (photoUri: string) => Promise<number | null>;
};
