import type { FullConfig } from '@playwright/test';

/** Requests the bundle once, so that the first test's timeout does not include Metro's build. */
export default async function buildPreviewBundle(config: FullConfig) {
  const baseUrl = config.projects[0].use.baseURL;
  const html = await (await fetch(baseUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)[1].replaceAll('&amp;', '&');
  const response = await fetch(new URL(bundlePath, baseUrl));
  const body = await response.text();
  if (!response.ok)
    throw new Error(`GET ${bundlePath} returned status ${response.status}: ${body}`);
}
