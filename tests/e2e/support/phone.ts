import { readFileSync } from 'node:fs';
import { tapsCount } from './app';
import { cameraStandIns } from './standIns/camera';
import { fileStandIns } from './standIns/files';
import { notificationStandIns } from './standIns/notifications';
import { speechStandIns } from './standIns/speech';
import { storageStandIns } from './standIns/storage';
import { systemStandIns } from './standIns/system';
import { systemScreenStandIns } from './standIns/systemScreens';

export const platforms = ['android', 'ios'];

const bridgeScripts = {
  android: 'node_modules/@capacitor/android/capacitor/src/main/assets/native-bridge.js',
  ios: 'node_modules/@capacitor/ios/Capacitor/Capacitor/assets/native-bridge.js',
};
const userAgents = {
  android: 'Mozilla/5.0 (Linux; Android 16; wv) AppleWebKit/537.36 Chrome/156.0.0.0 Mobile Safari/537.36',
  ios: 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) AppleWebKit/605.1.15 Mobile/15E148',
};

/** Runs in the page: what the native shell provides before Capacitor's bridge script. */
function provideShell({ platform, userAgent, headers }) {
  const post = (message) => window.postToStandIn(message).then((reply) => reply && window.Capacitor.fromNative(reply));
  window.Capacitor = { Plugins: {}, PluginHeaders: headers };
  Object.defineProperty(navigator, 'userAgent', { value: userAgent });
  if (platform === 'android') {
    window.androidBridge = { postMessage: (json) => post(JSON.parse(json)) };
  } else {
    window.webkit = { messageHandlers: { bridge: { postMessage: post } } };
    // The bridge asks through prompt() whether to replace cookies and fetch.
    window.prompt = () => 'false';
  }
}

function pluginHeaders(plugins) {
  return Object.entries(plugins).map(([name, methods]) => ({
    name,
    methods: [
      { name: 'addListener' },
      { name: 'removeListener' },
      ...['removeAllListeners', ...Object.keys(methods)].map((method) => ({ name: method, rtype: 'promise' })),
    ],
  }));
}

/**
 * A phone as the app sees it through Capacitor's real bridge. Its state lives in the test, so it survives a restart.
 * Each file in `standIns` adds its plugins, and the fields that tests set or read, such as `phone.online`.
 */
class Phone {
  /** Every plugin call as `{ plugin, method, options }`. */
  calls = [];
  /** Events that the native side holds back for their first listener, by name. */
  retained = new Map();
  #listeners = new Map();
  #faults = new Map();

  constructor(page, platform) {
    this.page = page;
    this.platform = platform;
    const standIns = [
      storageStandIns,
      systemStandIns,
      systemScreenStandIns,
      speechStandIns,
      fileStandIns,
      cameraStandIns,
      notificationStandIns,
    ];
    /** Replace a method here to change how it behaves. */
    this.plugins = Object.assign({}, ...standIns.map((make) => make(this)));
  }

  /** The options of every call to a method, such as `callsTo('Browser.open')`. */
  callsTo(name) {
    return this.calls.filter((call) => `${call.plugin}.${call.method}` === name).map((call) => call.options);
  }

  /** Makes a method reject until the returned function is called. */
  fail(name, message = 'Failed', code = undefined) {
    this.#faults.set(name, { message, code });
    return () => this.#faults.delete(name);
  }

  async emit(plugin, eventName, data = {}) {
    for (const [callbackId, listener] of [...this.#listeners]) {
      if (listener.plugin !== plugin || listener.eventName !== eventName) continue;
      const event = { callbackId, pluginId: plugin, success: true, save: true, data };
      await this.page.evaluate((result) => window.Capacitor.fromNative(result), event);
    }
  }

  /** Android's hardware Back. */
  async pressBack() {
    // A page that has only just appeared may not be listening yet.
    await tapsCount(this.page);
    await this.emit('App', 'backButton', { canGoBack: true });
    await this.page.evaluate(() => window.Capacitor.triggerEvent('backbutton', 'document'));
  }

  /** Opens the app switcher. iOS does not pause an app for that. */
  async switchApps() {
    if (this.platform === 'android') await this.emit('App', 'pause');
    await this.emit('App', 'appStateChange', { isActive: false });
  }

  /** Ends the app without warning, if it runs, and starts it. */
  async launch() {
    this.#listeners.clear();
    await this.page.goto('/');
  }

  async receive({ callbackId, pluginId: plugin, methodName: method, options }) {
    if (plugin === 'Console') return;
    if (method === 'addListener') {
      this.#listeners.set(callbackId, { plugin, ...options });
      const data = this.retained.get(options.eventName);
      this.retained.delete(options.eventName);
      return data && { callbackId, pluginId: plugin, success: true, save: true, data };
    }
    if (method === 'removeListener') return void this.#listeners.delete(options.callbackId);

    this.calls.push({ plugin, method, options });
    const reply = { callbackId, pluginId: plugin, methodName: method };
    try {
      const fault = this.#faults.get(`${plugin}.${method}`);
      if (fault) throw fault;
      return { ...reply, success: true, data: await this.#run(plugin, method, options) };
    } catch ({ message, code }) {
      return { ...reply, success: false, error: { message, code } };
    }
  }

  #run(plugin, method, options) {
    if (method !== 'removeAllListeners') return this.plugins[plugin][method](options);
    for (const [id, listener] of this.#listeners) if (listener.plugin === plugin) this.#listeners.delete(id);
  }
}

/** Call before the page loads. `extraPlugins` adds or replaces methods: `{ Share: { share: () => ({}) } }`. */
export async function emulatePhone(page, platform, extraPlugins = {}) {
  const phone = new Phone(page, platform);
  for (const [name, methods] of Object.entries(extraPlugins)) {
    phone.plugins[name] = { ...phone.plugins[name], ...methods };
  }
  const shell = { platform, userAgent: userAgents[platform], headers: pluginHeaders(phone.plugins) };
  await page.exposeFunction('postToStandIn', (message) => phone.receive(message));
  await page.addInitScript(
    `(${provideShell})(${JSON.stringify(shell)});\n${readFileSync(bridgeScripts[platform], 'utf8')}`,
  );
  return phone;
}
