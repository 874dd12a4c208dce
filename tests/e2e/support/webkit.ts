import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';

export const hasWebKit = ['WebKitWebDriver', 'Xvfb'].every((program) => which.sync(program, { nothrow: true }));
export const WHY_NO_WEBKIT = 'The Debian packages webkit2gtk-driver and xvfb are not installed';

if (!hasWebKit && process.env.REQUIRE_WEBKIT === '1') throw new Error(WHY_NO_WEBKIT);

/** Runs in the page. */
export function tap(name) {
  const buttons = [...document.querySelectorAll('button, ion-button')].filter((one) => !one.closest('[inert]'));
  const wanted = buttons.find((one) => one.textContent.trim() === name && !one.disabled);
  if (!wanted || document.documentElement.hasAttribute('data-held')) return false;
  wanted.click();
  return true;
}

async function freePort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs in the page. */
function recordErrors() {
  window.errors = [];
  addEventListener('error', ({ message }) => window.errors.push(message));
  addEventListener('unhandledrejection', ({ reason }) => window.errors.push(String(reason)));
}

/** Runs in the page. */
function describePage() {
  const { errors, location } = window;
  return JSON.stringify({ at: location.pathname, is: document.visibilityState, errors, text: document.body.innerText });
}

/** Runs `use` in WebKit's GTK port, which Playwright cannot drive, through plain WebDriver calls. */
export async function inWebKit(use) {
  const screen = spawn('Xvfb', ['-displayfd', '1', '-screen', '0', '600x1000x24', '-nolisten', 'tcp']);
  const [port, [display]] = await Promise.all([freePort(), once(screen.stdout, 'data')]);
  const env = {
    ...process.env,
    DISPLAY: `:${String(display).trim()}`,
    LANG: 'en_GB.UTF-8',
    // WebKit's own sandbox cannot start inside a container. It loads only the app, from this machine.
    WEBKIT_DISABLE_SANDBOX_THIS_IS_DANGEROUS: '1',
  };
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], { env, stdio: 'ignore' });

  async function call(path, body, method = body ? 'POST' : 'GET') {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: body && JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  }

  let session;
  try {
    await expect(() => call('/status')).toPass({ timeout: 20_000 });
    session = `/session/${(await call('/session', { capabilities: {} })).sessionId}`;
    const run = (script, ...args) =>
      call(`${session}/execute/sync`, { script: `return (${String(script)})(...arguments)`, args });
    /** Waits until the script gives something. */
    async function until(script, ...args) {
      let result;
      await expect
        .poll(async () => (result = await run(script, ...args)), {
          timeout: 40_000,
          message: String(args[0] ?? script),
        })
        .toBeTruthy();
      return result;
    }
    async function type(selector, text) {
      const [id] = Object.values(await until((wanted) => document.querySelector(wanted), selector));
      await call(`${session}/element/${id}/value`, { text });
    }
    /** Draws the mouse from one place in an element to another, both in shares of it. */
    async function drag(selector, from, to) {
      const { x, y, width, height } = await run(
        (one) => document.querySelector(one).getBoundingClientRect().toJSON(),
        selector,
      );
      const moveTo = ([across, down]) => ({
        type: 'pointerMove',
        x: Math.round(x + across * width),
        y: Math.round(y + down * height),
      });
      const actions = [moveTo(from), { type: 'pointerDown', button: 0 }, moveTo(to), { type: 'pointerUp', button: 0 }];
      await call(`${session}/actions`, { actions: [{ type: 'pointer', id: 'mouse', actions }] });
    }
    async function goto(url) {
      await call(`${session}/url`, { url });
      await run(recordErrors);
    }
    await use({ goto, run, until, type, drag }).catch(async (error) => {
      // Playwright takes no screenshot of this browser.
      error.message += `\nThe page: ${await run(describePage).catch(String)}`;
      throw error;
    });
  } finally {
    if (session) await call(session, undefined, 'DELETE').catch(() => undefined);
    driver.kill();
    screen.kill();
  }
}
