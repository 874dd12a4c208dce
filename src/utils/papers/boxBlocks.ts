import type { Box } from '../../interfaces/paper';

type Parameters = Record<string, unknown>;

/** Stands among boxes for the boxes of `blocks/<block>.json`, once for each set of parameters. */
interface BlockUse {
  block: string;
  with?: Parameters | Parameters[];
  /** For a paper that has no PDF. */
  withoutFields?: true;
}

const isRecord = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

const mapValues = (record: Record<string, unknown>, change: (value: unknown) => unknown) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value)]));

/** A string that is one `{{name}}` becomes that parameter, whatever its shape. A null leaves its key out. */
function withParameters(part: unknown, parameters: Parameters): unknown {
  const valueOf = (name: string) => {
    if (!(name in parameters)) throw new Error(`A block of boxes lacks its parameter ${name}`);
    return parameters[name];
  };
  if (typeof part === 'string') {
    const whole = /^\{\{(\w+)\}\}$/.exec(part)?.[1];
    return whole ? valueOf(whole) : part.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(valueOf(name)));
  }
  if (Array.isArray(part)) return part.map((one) => withParameters(one, parameters));
  if (!isRecord(part)) return part;
  const filled = mapValues(part, (value) => withParameters(value, parameters));
  return Object.fromEntries(Object.entries(filled).filter(([, value]) => value !== null));
}

const BINDINGS = ['field', 'state', 'parts', 'yes', 'no', 'capacity'];

function unbound<Part extends object>(part: Part): Part {
  const kept = Object.entries(part).filter(([key]) => !BINDINGS.includes(key));
  const inner = (key: string, value: unknown) =>
    key === 'boxes' || key === 'ticks' ? (value as object[]).map(unbound) : value;
  return Object.fromEntries(kept.map(([key, value]) => [key, inner(key, value)])) as Part;
}

export type BoxFile = Exclude<Box, { boxes: unknown }> | { boxes: BoxFile[] } | BlockUse;

/** Puts each block's boxes in the place of its use. */
export async function expandBlocks(boxes: BoxFile[], blockNamed: (name: string) => Promise<BoxFile[]>): Promise<Box[]> {
  const expanded: Box[] = [];
  for (const box of boxes) {
    if ('block' in box) {
      const block = await blockNamed(box.block);
      const copies = [box.with ?? {}].flat().flatMap((parameters) => withParameters(block, parameters) as BoxFile[]);
      const own = await expandBlocks(copies, blockNamed);
      expanded.push(...(box.withoutFields ? own.map(unbound) : own));
    } else expanded.push('boxes' in box ? { ...box, boxes: await expandBlocks(box.boxes, blockNamed) } : box);
  }
  return expanded;
}
