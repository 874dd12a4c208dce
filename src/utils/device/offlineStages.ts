/** What a first visit keeps for offline use, in this order. */
export const STAGES = ['forms', 'tools', 'languages'] as const;
export type OfflineStage = (typeof STAGES)[number];

/** German is always needed, since the papers are German. */
export function stageOf(url: string, language: string): OfflineStage {
  const textLanguage = /content-text-([a-z]+)-/.exec(url)?.[1];
  if (textLanguage) return textLanguage === language || textLanguage === 'de' ? 'forms' : 'languages';
  return /\.worker|pdfjs|scanic|hyphenation|calendarEntry|-512\.png|\.(ttf|pfb|wasm)$/i.test(url) ? 'tools' : 'forms';
}
