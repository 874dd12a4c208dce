import { useState } from 'react';
import { DraftQuestions } from '../components/drafts/DraftQuestions';
import { OpenDraft, type OpenedDraft } from '../components/drafts/OpenDraft';
import { paths, useNavigation, useRoutePosition } from '../components/navigation';
import type { Change } from '../interfaces/draft';
import type { Move, Position } from '../interfaces/interview';
import { userData } from '../storage/appData';
import { saveAnswers } from '../storage/draftActions';
import { editScreenAfter, editScreenBefore } from '../utils/form/navigation';

function Editing(opened: OpenedDraft) {
  const { draft, template } = opened;
  const navigation = useNavigation();
  const tapped = useRoutePosition();
  const [position, setPosition] = useState(tapped);
  const [visited, setVisited] = useState(tapped ? [tapped] : []);
  const [before] = useState(opened.interview);

  const onMoved = (next: Position) => {
    setPosition(next);
    setVisited([...visited, next]);
  };
  const save = (changes: Change[], move?: Move) =>
    saveAnswers(userData, draft.id, template, changes, move, { keepPosition: true, onMoved });
  const toSummary = () => navigation.back(paths.summary(draft.id));
  return (
    <DraftQuestions
      opened={opened}
      wanted={position}
      save={save}
      forward={(interview, index) => editScreenAfter(interview, index, before, visited)}
      backward={(interview, index) => editScreenBefore(interview, index, visited)}
      onFinish={toSummary}
      onBackOut={toSummary}
    />
  );
}

/** One answer tapped in the Summary, then whatever changing it reveals. The draft's own position stays. */
export function EditPage() {
  return <OpenDraft>{(opened) => <Editing {...opened} />}</OpenDraft>;
}
