// Writes every screen and state to screenshots/VARIANT/NAME.png.
// `npm run screenshots -- [VARIANT_FILTER] [FLOW_FILTER]` writes only those that contain the filters.
import { AppPage } from '../AppPage';
import { PreviewBrowser } from '../PreviewBrowser';
import { FLOWS, type Flow } from './flows';
import { applyVariant, getContextOptions, VARIANTS, type Variant } from './variants';

const OUTPUT_DIRECTORY = 'screenshots';
const TRANSITION_DURATION_MS = 600;
const WORKER_COUNT = 3;

async function captureFlow(browser: PreviewBrowser, variant: Variant, flow: Flow): Promise<void> {
  const query = { language: variant.language, platform: flow.platform ?? 'android' };
  const page = await browser.openPage(query, getContextOptions(variant));
  await applyVariant(page, variant);
  const app = new AppPage(page, variant.language);
  await app.run(preview => void (preview.clockSpeed = 0));

  await flow.run(app, async name => {
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant.name}/${flow.name}-${name}.png` });
  });
  await page.close();
}

async function captureAll(variantFilter = '', flowFilter = ''): Promise<void> {
  const flows = FLOWS.filter(({ name }) => name.includes(flowFilter));
  const jobs = VARIANTS.filter(({ name }) => name.includes(variantFilter)).flatMap(variant =>
    flows.map(flow => ({ variant, flow })),
  );
  const browser = await PreviewBrowser.start();

  async function runWorker() {
    for (let job = jobs.shift(); job; job = jobs.shift()) {
      const jobName = `${job.variant.name}/${job.flow.name}`;
      await captureFlow(browser, job.variant, job.flow).catch(error => {
        console.error(`${jobName} failed: ${error}`);
        process.exitCode = 1;
      });
    }
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  await browser.stop();
  for (const problem of new Set(browser.consoleProblems))
    console.warn(`Console: ${problem.slice(0, 300)}`);
}

void captureAll(process.argv[2], process.argv[3]);
