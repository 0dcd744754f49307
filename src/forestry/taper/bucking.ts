import type { Product } from '@/model/product';

import { smalian, type StemProfile } from './profile';

export const STUMP_HEIGHT_M = 0.3;
/** A log that ends exactly at a limit fits, whatever rounding did to the sum of the lengths. */
const SLACK = 1e-9;

export interface Log {
  product: Product;
  startM: number;
  lengthM: number;
  smallEndCm: number;
  volumeM3: number;
}

export interface BuckedStem {
  profile: StemProfile;
  logs: Log[];
  /** The stem above the last log, or above the stump where no log fits. */
  wasteFromM: number;
  wasteM3: number;
}

/** Returns what cuts a stem into these products, up to its merchantable height if it has one. */
export function buckerFor(
  products: readonly Product[],
): (profile: StemProfile, merchHeightM: number | null) => BuckedStem {
  const cuts = [...products]
    .sort((a, b) => a.priority - b.priority)
    .map((product) => ({ product, lengths: [...product.lengthsM].sort((a, b) => b - a) }));

  return (profile, merchHeightM) => {
    const topM = Math.min(merchHeightM ?? Infinity, profile.heightM) + SLACK;
    const logs: Log[] = [];
    let startM = STUMP_HEIGHT_M;
    let lowerCm = profile.diameterAt(startM);

    for (const { product, lengths } of cuts) {
      const leastCm = Math.max(product.minSmallEndCm - SLACK, SLACK);
      let tried = 0;
      while (tried < lengths.length && lowerCm >= leastCm) {
        const lengthM = lengths[tried++]!;
        if (startM + lengthM > topM) continue;
        const upperCm = profile.diameterAt(startM + lengthM);
        if (upperCm < leastCm) continue;
        // A real stem can widen upward, so either end may be the small one.
        const smallEndCm = Math.min(lowerCm, upperCm);
        const volumeM3 = smalian(lengthM, lowerCm, upperCm);
        logs.push({ product, startM, lengthM, smallEndCm, volumeM3 });
        startM += lengthM;
        lowerCm = upperCm;
        tried = 0;
      }
    }
    const wasteM3 = profile.volumeBetween(startM, profile.heightM);
    return { profile, logs, wasteFromM: startM, wasteM3 };
  };
}
