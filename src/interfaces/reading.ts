/** Names an interface text below `input.`, with the values for its placeholders. */
export interface Message {
  key: string;
  values?: Record<string, string | number>;
}

/** What typed text comes to: a value to store (empty for no answer), perhaps with a warning, or an error. */
export type InputReading =
  { value: string; warning?: Message; error?: never } | { error: Message; value?: never; warning?: never };
