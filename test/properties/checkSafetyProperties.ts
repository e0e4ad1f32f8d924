// Checks the safety properties over random scenarios. PROPERTY_RUN_COUNT and PROPERTY_SEED override
// the number of scenarios and the seed.
import fc from 'fast-check';
import { runScenario } from './ScenarioRunner';
import { scenarioArbitrary } from './steps';

const DEFAULT_RUN_COUNT = 100;
const DEFAULT_SEED = 112;

/** Resolves with how often each observed event occurred. Rejects with the smallest failing case. */
export async function checkSafetyProperties() {
  const numRuns = Number(process.env.PROPERTY_RUN_COUNT ?? DEFAULT_RUN_COUNT);
  const seed = Number(process.env.PROPERTY_SEED ?? DEFAULT_SEED);
  const totals = { sequences: 0, prompts: 0, timeouts: 0, emergencyDials: 0, recoveries: 0 };

  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    const { violations, counts } = await runScenario(scenario);
    if (violations.length > 0) throw new Error(violations.join('\n'));
    totals.sequences++;
    for (const name of Object.keys(counts) as (keyof typeof counts)[]) totals[name] += counts[name];
  });
  await fc.assert(property, { numRuns, seed, includeErrorInReport: true });
  return totals;
}
