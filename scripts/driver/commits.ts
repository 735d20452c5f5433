import type { Page } from "@playwright/test";

/** Counts React's commits through its DevTools hook. Call it before loading. */
export async function countCommits(page: Page): Promise<() => Promise<number>> {
  await page.addInitScript(`
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => { window.commitCount += 1; },
    };
  `);
  return () => page.evaluate<number>("window.commitCount");
}
