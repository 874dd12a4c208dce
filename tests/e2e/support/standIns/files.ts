import { posix } from 'node:path';
import { reject } from './native';

function filesystem(files) {
  const folders = new Set();
  const locate = ({ directory, path }) => posix.join('/', directory ?? '', path.replace('file://', ''));
  const uriOf = (location) => encodeURI(`file://${location}`);
  const exists = (folder) => posix.dirname(folder) === '/' || folders.has(folder);
  const missing = (method, path) =>
    reject(`'${method}' failed because file at '${path}' does not exist.`, 'OS-PLUG-FILE-0008');
  const below = (folder) => [...files.keys(), ...folders].filter((path) => path.startsWith(`${folder}/`));

  function makeParents(location, recursive) {
    for (let folder = posix.dirname(location); !exists(folder); folder = posix.dirname(folder)) {
      if (!recursive) reject('Missing parent directory', 'OS-PLUG-FILE-0011');
      folders.add(folder);
    }
  }

  return {
    getUri: (options) => ({ uri: uriOf(locate(options)) }),
    writeFile(options) {
      const location = locate(options);
      makeParents(location, options.recursive);
      files.set(location, Buffer.from(options.data, options.encoding ? 'utf8' : 'base64'));
      return { uri: uriOf(location) };
    },
    appendFile(options) {
      const location = locate(options);
      files.set(location, Buffer.concat([files.get(location) ?? Buffer.of(), Buffer.from(options.data, 'base64')]));
    },
    stat: (options) => ({ size: (files.get(locate(options)) ?? missing('stat', options.path)).length }),
    readFile({ offset = 0, length = Infinity, ...options }) {
      const bytes = (files.get(locate(options)) ?? missing('readFile', options.path)).subarray(offset, offset + length);
      return { data: bytes.toString(options.encoding ? 'utf8' : 'base64') };
    },
    deleteFile: (options) => void (files.delete(locate(options)) || missing('deleteFile', options.path)),
    mkdir(options) {
      const location = locate(options);
      if (exists(location)) reject('Directory already exists, cannot be overwritten.', 'OS-PLUG-FILE-0010');
      makeParents(location, options.recursive);
      folders.add(location);
    },
    readdir(options) {
      const location = locate(options).replace(/\/$/, '');
      if (!exists(location)) missing('readdir', options.path);
      const entries = below(location).filter((path) => posix.dirname(path) === location);
      const type = (path) => (files.has(path) ? 'file' : 'directory');
      return { files: entries.map((path) => ({ name: posix.basename(path), type: type(path), uri: uriOf(path) })) };
    },
    rmdir(options) {
      const location = locate(options);
      if (!exists(location)) missing('rmdir', options.path);
      const children = below(location);
      if (children.length && !options.recursive) reject('Cannot delete directory with children', 'OS-PLUG-FILE-0012');
      for (const path of [location, ...children]) {
        files.delete(path);
        folders.delete(path);
      }
    },
  };
}

export function fileStandIns(phone) {
  /** Paths such as `/CACHE/a.pdf` to their bytes. */
  phone.files = new Map();
  /** One array of `{ name, bytes }` for each completed share. */
  phone.shared = [];
  phone.cancelsShare = false;
  /** Addresses to the bytes that the native HTTP client gets there. Any other is a 404. */
  phone.web = new Map();

  function sharedFile(uri) {
    if (!uri.startsWith('file:')) reject('only file urls are supported');
    const path = decodeURI(uri.replace('file://', ''));
    // Android's FileProvider covers only the cache.
    if (phone.platform === 'android' && !path.startsWith('/CACHE/')) reject('Failed to find configured root');
    return { name: posix.basename(path), bytes: phone.files.get(path) };
  }

  function request({ url, responseType }) {
    if (!phone.online) reject('No connection', phone.platform === 'ios' ? 'NSURLErrorDomain' : 'UnknownHostException');
    const body = phone.web.get(url);
    if (!body) return { url, status: 404, headers: {}, data: 'Not found' };
    if (!['blob', 'arraybuffer'].includes(responseType)) return { url, status: 200, headers: {}, data: String(body) };
    const base64 = Buffer.from(body).toString('base64');
    // Android's encoder breaks lines.
    const data = phone.platform === 'android' ? base64.replace(/.{1,76}/g, '$&\n') : base64;
    return { url, status: 200, headers: {}, data };
  }

  return {
    Filesystem: filesystem(phone.files),
    CapacitorHttp: { request, get: request },
    Share: {
      canShare: () => ({ value: true }),
      share({ text, url, files = [] }) {
        if (!text && !url && !files.length) reject('Must provide a URL or Message or files');
        const shared = [...(url?.startsWith('file:') ? [url] : []), ...files].map(sharedFile);
        if (phone.cancelsShare) reject('Share canceled');
        phone.shared.push(shared);
        return { activityType: '' };
      },
    },
  };
}
