import { useRef, useState } from 'react';
import type { FormDraft } from '../../interfaces/draft';
import type { LetterKind } from '../../interfaces/received';
import { Button } from '../../ui/Button';
import { useOneAtATime } from '../../ui/useOneAtATime';
import { ForWhom } from '../household/ForWhom';
import { useHouseholdInView, useHouseholds } from '../household/useHouseholds';
import { paths, useNavigation } from '../navigation';
import { confirm, saved } from '../shell/dialogs';
import { SubPage } from '../shell/SubPage';
import { useToday } from '../state/useToday';
import { useWording } from '../state/useWording';
import { keepLetter } from './keepLetter';
import { LetterFields } from './LetterFields';
import { AdviceFirst, Meaning } from './Meaning';
import { readLetter, typedOf } from './readLetter';

/** What a kind of letter means, and the few things to read off it. With `kept`, it corrects that letter. */
export function LetterForm({ kind, kept }: { kind: LetterKind; kept?: FormDraft }) {
  const wording = useWording();
  const { t } = wording;
  const navigation = useNavigation();
  const [latest] = useHouseholds();
  const [householdId, setHouseholdId] = useState((useHouseholdInView() ?? latest)?.id ?? '');
  const [atFirst] = useState(() => typedOf(kept));
  const [typed, setTyped] = useState(atFirst);
  const [showsProblems, setShowsProblems] = useState(false);
  const form = useRef<HTMLDivElement>(null);
  const oneAtATime = useOneAtATime();
  const reading = readLetter(kind, typed, useToday(), wording);
  const parent = kept ? paths.keptLetter(kept.id) : paths.received;

  async function save(): Promise<void> {
    const { received, awardEndsOn } = reading;
    if (!received) {
      setShowsProblems(true);
      requestAnimationFrame(() => form.current?.querySelector('[role="alert"]')?.scrollIntoView({ block: 'center' }));
      return;
    }
    await oneAtATime(async () => {
      const id = keepLetter({ kind, received, awardEndsOn, householdId }, kept);
      if (!(await saved(id))) return;
      navigation.replace(paths.keptLetter(await id));
      return 'left';
    });
  }

  async function leave(): Promise<void> {
    const question = { title: t('received.about'), message: t('received.unsaved'), ok: t('question.discard') };
    if (await confirm(question)) navigation.back(parent);
  }

  return (
    <SubPage
      title={t(`letterKinds.${kind.id}.title`)}
      lead={kind.words.join(', ')}
      parent={parent}
      onBack={typed === atFirst ? undefined : () => void leave()}
      actions={
        <Button look="primary" onClick={() => void save()}>
          {t(kept ? 'common.save' : 'common.continue')}
        </Button>
      }
    >
      {!kept && kind.adviceFirst && <AdviceFirst />}
      {!kept && <Meaning kind={kind} />}
      <div className="stack" ref={form}>
        <h2>{t('received.about')}</h2>
        {!kept && <ForWhom label={t('received.forWhom')} householdId={householdId} onPick={setHouseholdId} />}
        <LetterFields
          {...{ kind, typed, reading, showsProblems }}
          onType={(name, text) => setTyped((now) => ({ ...now, [name]: text }))}
        />
      </div>
    </SubPage>
  );
}
