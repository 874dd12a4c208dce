import { useState } from 'react';
import { ForWhom } from '../components/household/ForWhom';
import { useHouseholdInView, useHouseholds } from '../components/household/useHouseholds';
import { useKnowledge } from '../components/household/useKnowledge';
import { useRouteParam, useRouteValues } from '../components/navigation';
import { NewLetter } from '../components/replies/NewLetter';
import { useOfficesDealtWith } from '../components/replies/useOfficesDealtWith';
import { MissingPage } from '../components/shell/MissingPage';
import { useTemplate } from '../components/state/useTemplate';
import { useWording } from '../components/state/useWording';
import type { KnownFacts } from '../interfaces/household';
import type { LetterStart } from '../interfaces/reply';
import { letterEntry } from '../storage/bundledContent';

const NOTHING: KnownFacts = new Map();

function ForHousehold({ templateId, given }: { templateId: string; given: LetterStart }) {
  const { t } = useWording();
  const template = useTemplate(templateId);
  const inView = useHouseholdInView();
  const [pickedId, setPickedId] = useState(given.householdId ?? inView?.id ?? '');
  const household = useHouseholds().find(({ id }) => id === pickedId);
  const known = useKnowledge(household?.id)?.known;
  const dealtWith = useOfficesDealtWith(household);
  if (given.householdId && !household) return <MissingPage reason="draft" />;
  if (!template || !dealtWith || (household && !known)) return null;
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
