import { DraftQuestions } from '../components/drafts/DraftQuestions';
import { OpenDraft, type OpenedDraft } from '../components/drafts/OpenDraft';
import { useDiscardIfEmpty } from '../components/drafts/useDiscardIfEmpty';
import { paths, useNavigation } from '../components/navigation';
import { useState } from 'react';
import type { Change } from '../interfaces/draft';
import type { Move, Position } from '../interfaces/interview';
import { userData } from '../storage/appData';
import { saveAnswers } from '../storage/draftActions';
import { screenAfterWhole } from '../utils/form/navigation';

function Questions(opened: OpenedDraft) {
  const { draft, template } = opened;
  const navigation = useNavigation();
  useDiscardIfEmpty(draft.id);
  // Held here, so that another window on the same draft never turns this one's page.
  const [position, setPosition] = useState<Position | undefined>(
    draft.currentQuestionId === null
      ? undefined
      : { questionId: draft.currentQuestionId, entryId: draft.currentEntryId },
  );
  const [whole] = useState(draft.status === 'complete' ? opened.interview : undefined);

  const save = (changes: Change[], move?: Move) =>
    saveAnswers(userData, draft.id, template, changes, move, { onMoved: setPosition });
  return (
    <DraftQuestions
      opened={opened}
      wanted={position}
      save={save}
      forward={whole && ((interview, index) => screenAfterWhole(interview, index, whole))}
      onFinish={() => navigation.replace(paths.summary(draft.id))}
      onBackOut={navigation.home}
    />
  );
}

export function QuestionPage() {
  return <OpenDraft>{(opened) => <Questions {...opened} />}</OpenDraft>;
}
