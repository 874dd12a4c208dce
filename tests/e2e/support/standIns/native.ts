/** Rejects the call, as `call.reject` does in a plugin. */
export function reject(message, code = undefined) {
  throw Object.assign(new Error(message), { code });
}

export const unimplemented = () => reject('not implemented', 'UNIMPLEMENTED');

/** For calls that a plugin never settles. */
export const never = () => new Promise(() => undefined);

export const done = () => undefined;
