// Entry point of `npm run replay`. docs/figures.md lists the options and the file format.
import { runReplay } from './runReplay';

runReplay(process.argv.slice(2), console.log).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
