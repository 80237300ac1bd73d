/** The product's published rules. The watch repeats the run rule, held to this one by shared test vectors. */
export const THRESHOLDS = {
  /** A run starts at this speed, held this long. */
  foilStartKmh: 8,
  foilStartS: 3,
  /** It ends once speed has stayed below this for this long. */
  foilEndKmh: 6,
  foilEndS: 2,
  minGlideS: 2,
  /** Less accurate fixes are left out of everything. */
  maxHAccM: 20,
};
export type Thresholds = typeof THRESHOLDS;
