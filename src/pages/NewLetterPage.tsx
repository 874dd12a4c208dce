import { useState } from 'react';
import { ForWhom } from '../components/household/ForWhom';
import { useHouseholdInView, useHouseholds } from '../components/household/useHouseholds';
import { useKnowledge } from '../components/household/useKnowledge';
import { useRouteParam, useRouteValues } from '../components/navigation';
import { NewLetter } from '../components/replies/NewLetter';
import { MissingPage } from '../components/shell/MissingPage';
import { useTemplate } from '../components/state/useTemplate';
import { useWording } from '../components/state/useWording';
import type { FormDraft } from '../interfaces/draft';
import type { KnownFacts } from '../interfaces/household';
import type { LetterStart } from '../interfaces/reply';
import { letterEntry } from '../storage/bundledContent';
import { senderById } from '../storage/correspondence';

const NOTHING: KnownFacts = new Map();

/** The office whose address was noted, or that sent the letter. */
const officesNotedIn = ({ officeAddress, received }: FormDraft): string[] =>
  [officeAddress?.officeId, senderById(received?.sender)?.office].filter((office) => office !== undefined);

function ForHousehold({ templateId, given }: { templateId: string; given: LetterStart }) {
  const { t } = useWording();
  const template = useTemplate(templateId);
  const inView = useHouseholdInView();
  const [pickedId, setPickedId] = useState(given.householdId ?? inView?.id ?? '');
  const household = useHouseholds().find(({ id }) => id === pickedId);
  const { known, offices = [] } = useKnowledge(household?.id) ?? {};
  const dealtWith = [...offices, ...(household?.drafts.flatMap(officesNotedIn) ?? [])];
  if (given.householdId && !household) return <MissingPage reason="draft" />;
  if (!template || (household && !known)) return null;
  return (
    <NewLetter
      key={pickedId}
      {...{ template, dealtWith }}
      known={known ?? NOTHING}
      given={{ ...given, householdId: household?.id }}
      forWhom={!given.householdId && <ForWhom label={t('replies.from')} householdId={pickedId} onPick={setPickedId} />}
    />
  );
}

export function NewLetterPage() {
  const templateId = useRouteParam('templateId');
  const given = useRouteValues();
  return letterEntry(templateId) ? <ForHousehold {...{ templateId, given }} /> : <MissingPage reason="form" />;
}
