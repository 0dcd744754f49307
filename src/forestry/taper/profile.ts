import { basalArea } from '../tree';

/** A stem's shape over bark, from the ground to `heightM`. */
export interface StemProfile {
  /** `bole` is the form-factor shape of a project that measures merchantable heights only. */
  readonly kind: 'measured' | 'species' | 'formFactor' | 'bole';
  readonly heightM: number;
  /** Centimetres. */
  diameterAt(heightM: number): number;
  /** Cubic metres. */
  volumeBetween(fromM: number, toM: number): number;
}

export const smalian = (lengthM: number, lowerCm: number, upperCm: number): number =>
  (lengthM * (basalArea(lowerCm) + basalArea(upperCm))) / 2;
