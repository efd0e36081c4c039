const RESIDUE_SCALE = 1e6;

/** Rounds to six decimals, so that floating-point residue cannot cross a rounding boundary. */
export function removeResidue(value: number): number {
  return Number.isInteger(value) ? value : Math.round(value * RESIDUE_SCALE) / RESIDUE_SCALE;
}

/** Rounds to the nearest millimetre. An exact half rounds down, as in manufacturers' tables. */
export function roundLength(value: number): number {
  return Math.ceil(removeResidue(value) - 0.5);
}
