import type { BrowserContext } from '@playwright/test';
import { PRODUCT_HOST } from './webBuild';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', PRODUCT_HOST];
const CSP_MARK = 'Content security policy refused';
// Chromium's own reports: of a request that failed, as many are meant to, and of what CSP_MARK already covers.
const BROWSER_NOISE = /^Failed to load resource|Content Security Policy directive/;

/** Adds to `problems` every uncaught or logged error, refusal by the content security policy, and request beyond loopback. */
export async function watchForProblems(
  context: BrowserContext,
  problems: string[],
  isStoodInFor: (url: string) => boolean,
): Promise<void> {
  context.on('weberror', (webError) => problems.push(`Uncaught: ${webError.error().stack}`));
  context.on('request', (request) => {
    const { protocol, hostname, href } = new URL(request.url());
    if (!protocol.startsWith('http') || LOOPBACK_HOSTS.includes(hostname) || isStoodInFor(href)) return;
    problems.push(`Request beyond loopback: ${href}`);
  });
  context.on('console', (message) => {
    if (message.type() === 'error' && !BROWSER_NOISE.test(message.text())) problems.push(message.text());
  });
  await context.addInitScript(`document.addEventListener('securitypolicyviolation', (event) =>
    console.error('${CSP_MARK} ' + event.blockedURI + ' (' + event.effectiveDirective + ')'))`);
}
