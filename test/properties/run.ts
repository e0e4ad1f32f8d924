// Runs the safety properties outside Jest, which is faster and has no timeout:
// PROPERTY_RUN_COUNT=100000 npx tsx test/properties/run.ts
import { checkSafetyProperties } from './checkSafetyProperties';

checkSafetyProperties().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
