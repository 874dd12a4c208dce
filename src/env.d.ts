/** The version in package.json, set by the build. */
declare const __APP_VERSION__: string;

/** The directories below `storage/content`, listed by scripts/contentPlugin.ts. */
declare module 'virtual:content' {
  export type Directory = [path: string, names: string[], load: () => Promise<{ default: unknown[] }>];
  /** By language: its packs of texts other than `app`. */
  export const packLists: Partial<Record<string, () => Promise<{ default: Directory[] }>>>;
  const directories: Directory[];
  export default directories;
}
