import fc from 'fast-check';

/** Checks a property on the same inputs every time. */
export const holds = (property, numRuns = 200) => fc.assert(property, { seed: 20270109, numRuns });

/** Evenly spread over a range, with its two ends, which random doubles seldom hit. */
export const between = ({ min, max }) =>
  fc.oneof(
    {
      weight: 8,
      arbitrary: fc
        .integer({ min: 0, max: 1e6 })
        .map((step) => Math.min(max, min + ((max - min) * step) / 1e6)),
    },
    { weight: 1, arbitrary: fc.constantFrom(min, max) },
  );
