import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import { userData } from '../../storage/appData';
import { loadPacks } from '../../storage/texts';
import { Button } from '../../ui/Button';
import { usePage } from '../../ui/stack/pageContext';
import { readTitle, titleExcess } from '../../utils/text/draftTitle';
import { confirm, saved } from '../shell/dialogs';
import { useWording } from '../state/useWording';
import { TitleField } from './TitleField';

interface Props {
  draft: FormDraft;
  /** Leaves a page that is about this draft. It is deleted once that page is no longer on top. */
  leave?: () => void;
  /** Further buttons, before Rename and Delete. */
  children?: ReactNode;
}

export function DraftActions({ draft, leave, children }: Props) {
  const { t } = useWording();
  const [typed, setTyped] = useState<string>();
  const { isCurrent } = usePage();
  const isDoomed = useRef(false);
  useEffect(
    () => () => {
      if (isDoomed.current) void saved(userData.deleteDraft(draft.id));
      isDoomed.current = false;
    },
    [isCurrent, draft.id],
  );

  async function rename(title: string): Promise<void> {
    if (titleExcess(title) > 0) return;
    if (await saved(userData.updateDraft(draft.id, { title: readTitle(title, draft.title) }))) setTyped(undefined);
  }

  async function remove(): Promise<void> {
    // The record may be the only proof that something was handed in.
    const hasRecord = Boolean(draft.sendings?.length);
    if (hasRecord && !(await saved(loadPacks(['handIn'])))) return;
    const message = [draft.title, hasRecord && t('record.forgetText'), t('drafts.deleteWarning')]
      .filter(Boolean)
      .join('\n\n');
    if (!(await confirm({ title: t('drafts.deleteTitle'), message, ok: t('drafts.delete') }))) return;
    isDoomed.current = leave !== undefined;
    if (leave) leave();
    else await saved(userData.deleteDraft(draft.id));
  }

  return typed === undefined ? (
    <div className="cluster small">
      {children}
      <Button look="quiet" onClick={() => setTyped(draft.title)}>
        {t('drafts.rename')}
      </Button>
      <Button look="quiet" onClick={() => void remove()}>
        {t('drafts.delete')}
      </Button>
    </div>
  ) : (
    <div className="stack tight">
      <TitleField title={typed} onTitle={setTyped} onEnter={() => void rename(typed)} autoFocus />
      <div className="cluster">
        <Button look="quiet" onClick={() => void rename(typed)}>
          {t('common.save')}
        </Button>
        <Button look="quiet" onClick={() => setTyped(undefined)}>
          {t('common.cancel')}
        </Button>
      </div>
    </div>
  );
}
