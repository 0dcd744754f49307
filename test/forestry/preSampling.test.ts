import fc from 'fast-check';

import { preSampling } from '@/forestry/preSampling';
import { computeResults } from '@/forestry/results';
import { requiredPlots, sharePlots } from '@/forestry/sampleSize';

import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { between, holds } from '../support/properties';

function withPilots(...volumes) {
  const builder = new ProjectBuilder();
  builder.unit();
  volumes.forEach((volume) => builder.pilotValue(volume));
  return builder;
}
const planOf = ({ data }) => preSampling(computeResults(data)).plan;

test('pilots of 100, 120 and 80 m³/ha on 10 ha need 17 plots', () => {
  const plan = planOf(withPilots(100, 120, 80));
  expect(plan).toMatchObject({
    mean: 100,
    sd: 20,
    cvPct: 20,
    possiblePlots: 200,
    required: 17,
    stillNeeded: 17,
  });
  expect(plan.currentErrorPct).toBeCloseTo(49.3, 1);
});

test.each([[[]], [[100]], [[0, 0]]])('pilots %j give no plan', (volumes) => {
  expect(planOf(withPilots(...volumes))).toBeNull();
});

test('ticked plots count once measured, and an empty one as zero', () => {
  const builder = withPilots(50);
  const [unit] = builder.data.units;
  builder.plot(unit, { isPilot: true });
  builder.plot(unit, { isPilot: true, isEmpty: true });
  builder.tree(builder.plot(unit, { isPilot: true }), { dbhCm: 30, heightM: 20 });
  builder.tree(builder.plot(unit, { isPilot: true }), { dbhCm: 30 });
  builder.tree(builder.plot(unit), { dbhCm: 40, heightM: 20 });
  expect(preSampling(computeResults(builder.data)).values).toEqual([
    0,
    expect.closeTo(14.137, 3),
    50,
  ]);
});

test('plots are shared by area, at least two each', () => {
  expect(sharePlots(17, [6, 4])).toEqual([10, 7]);
  expect(sharePlots(10, [1, 1, 1])).toEqual([4, 3, 3]);
  expect(sharePlots(20, [99, 1])).toEqual([20, 2]);
});

test('a tighter target never needs fewer plots, nor more than the area holds', () => {
  const inputs = fc.record({
    cvPct: between({ min: 0, max: 300 }),
    errorPct: between({ min: 1, max: 50 }),
    possiblePlots: fc.integer({ min: 2, max: 1e7 }),
    confidence: fc.constantFrom(0.9, 0.95, 0.99),
  });
  holds(
    fc.property(inputs, (input) => {
      const tighter = requiredPlots({ ...input, errorPct: input.errorPct / 2 });
      expect(tighter).toBeGreaterThanOrEqual(requiredPlots(input));
      expect(tighter).toBeLessThanOrEqual(input.possiblePlots);
    }),
    100,
  );
});
