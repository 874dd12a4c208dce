/** The version in package.json, set by the build. */
declare const __APP_VERSION__: string;

/** The directories below `storage/content`, listed by scripts/contentPlugin.ts. */
declare module 'virtual:content' {
  const directories: [path: string, names: string[], load: () => Promise<{ default: unknown[] }>][];
  export default directories;
}
