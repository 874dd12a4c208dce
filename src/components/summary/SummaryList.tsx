import { chevronCollapseOutline, chevronExpandOutline } from 'ionicons/icons';
import { memo } from 'react';
import type { Scope } from '../../interfaces/interview';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useGradually } from '../../ui/useGradually';
import { selectTopics, stepsOf, type Topic } from '../../utils/form/summary';
import { entryName } from '../../utils/text/wording';
import type { SummaryView } from './SummaryView';
import { TopicFold } from './TopicFold';
import { useOpenTopics } from './useOpenTopics';

/** So few answers need no folding. */
const FEW_ANSWERS = 12;

const CARDS_AT_ONCE = 10;

const answersIn = (topic: Topic) => stepsOf(topic).filter((step) => step.value !== undefined).length;

function openAtFirst(topics: Topic[]): string[] {
  const isShort = topics.reduce((sum, topic) => sum + answersIn(topic), 0) <= FEW_ANSWERS;
  return isShort ? topics.filter((topic) => answersIn(topic) > 0).map(({ key }) => key) : [];
}

/** A card for each person and one for the household, with a fold for each topic. */
export const SummaryList = memo(function SummaryList({ view }: { view: SummaryView }) {
  const { t } = view.wording;
  const topics = selectTopics(view.interview);
  const named = [...new Set(topics.map(({ subject }) => subject))];
  const subjects = [...named.filter(({ parent }) => parent), ...named.filter(({ parent }) => !parent)];
  const topicsOf = (subject: Scope) => topics.filter((topic) => topic.subject === subject);
  const keys = subjects.flatMap(topicsOf).map(({ key }) => key);
  const { isOpen, isAllOpen, toggle, toggleAll } = useOpenTopics(keys, openAtFirst(topics));
  const drawn = useGradually(subjects, CARDS_AT_ONCE);

  return (
    <div className="stack">
      <div className="cluster apart">
        <p className="muted small">{t('summary.tapToEdit')}</p>
        <Button
          look="quiet"
          icon={isAllOpen ? chevronCollapseOutline : chevronExpandOutline}
          data-open-all
          onClick={toggleAll}
        >
          {t(isAllOpen ? 'summary.closeAll' : 'summary.openAll')}
        </Button>
      </div>
      {drawn.map((subject) => (
        <Card key={subject.entryId ?? ''} data-subject={subject.entryId ?? ''}>
          <h2>
            <bdi>{subject.parent ? entryName(t, subject) : t('summary.household')}</bdi>
          </h2>
          <div className="folds">
            {topicsOf(subject).map((topic) => (
              <TopicFold key={topic.key} view={view} topic={topic} isOpen={isOpen(topic.key)} onToggle={toggle} />
            ))}
          </div>
        </Card>
      ))}
    </div>
  );
});
