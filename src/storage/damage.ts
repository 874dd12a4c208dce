import { patchDraft } from './draftList';
import type { Session } from './session';
import { isSealed } from './stores/sealedValue';
import { answersKey } from './tables';

/** Tells the user until they dismiss it. A draft that has lost answers no longer claims to be complete. */
export async function noteDamage({ state, tables }: Session, key: string, raw = ''): Promise<void> {
  console.warn(`The stored value "${key}" is damaged.`);
  const others = <Item extends { key: string }>(all: Item[]) => all.filter((one) => one.key !== key);
  const found = { key, isKeyLost: isSealed(raw) };
  state.setState(({ damage }) => ({ damage: [...others(damage), found] }));

  if (key.startsWith(answersKey(''))) {
    const draftId = key.slice(answersKey('').length);
    const reopened = { status: 'draft', progress: undefined } as const;
    state.setState({ drafts: await patchDraft(tables, draftId, reopened) });
  }
  await tables.damage.write([...others(await tables.damage.read()), found]);
}
