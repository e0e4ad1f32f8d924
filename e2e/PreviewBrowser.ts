// Serves the preview on the loopback interface and opens it in Chromium.
import { execFileSync } from 'node:child_process';
import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';
import { createServer, type ViteDevServer } from 'vite';

/** The first load compiles the app's dependencies. */
const LOAD_TIMEOUT_MS = 180_000;

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

export class PreviewBrowser {
  /** Every console error, console warning and uncaught exception of every page. */
  readonly consoleProblems: string[] = [];

  private constructor(
    private readonly server: ViteDevServer,
    private readonly browser: Browser,
  ) {}

  static async start(): Promise<PreviewBrowser> {
    const server = await createServer({
      root: 'dev',
      logLevel: 'error',
      server: { host: '127.0.0.1', hmr: false, watch: null },
    });
    await server.listen();
    return new PreviewBrowser(server, await chromium.launch({ executablePath: findChromium() }));
  }

  async openPage(query: Record<string, string>, options: BrowserContextOptions): Promise<Page> {
    const page = await this.browser.newPage(options);
    page.on('pageerror', error => this.consoleProblems.push(error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) this.consoleProblems.push(message.text());
    });
    await page.goto(`${this.server.resolvedUrls?.local[0]}?${new URLSearchParams(query)}`, {
      timeout: LOAD_TIMEOUT_MS,
    });
    await page.waitForFunction(() => 'preview' in window);
    return page;
  }

  async closePages(): Promise<void> {
    for (const context of this.browser.contexts()) await context.close();
  }

  async stop(): Promise<void> {
    await this.browser.close();
    await this.server.close();
  }
}
