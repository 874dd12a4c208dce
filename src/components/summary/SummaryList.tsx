import { chevronCollapseOutline, chevronExpandOutline } from 'ionicons/icons';
import { memo } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useKept } from '../../ui/stack/pageContext';
import { selectTopics, stepsOf, type Topic } from '../../utils/form/summary';
import { entryName } from '../../utils/text/wording';
import type { SummaryView } from './SummaryView';
import { TopicFold } from './TopicFold';

/** So few answers need no folding. */
const FEW_ANSWERS = 12;

const answersIn = (topic: Topic) => stepsOf(topic).filter((step) => step.value !== undefined).length;

function openAtFirst(topics: Topic[]): string[] {
  const isShort = topics.reduce((sum, topic) => sum + answersIn(topic), 0) <= FEW_ANSWERS;
  return isShort ? topics.filter((topic) => answersIn(topic) > 0).map(({ key }) => key) : [];
}

/** A card for each person and one for the household, with a fold for each topic. */
export const SummaryList = memo(function SummaryList({ view }: { view: SummaryView }) {
  const { t } = view.wording;
  const topics = selectTopics(view.interview);
  const [open, setOpen] = useKept('open topics', openAtFirst(topics));
  const isAllOpen = topics.every(({ key }) => open.includes(key));
  const subjects = [...new Set(topics.map(({ subject }) => subject))];

  return (
    <div className="stack">
      <div className="cluster apart">
        <p className="muted small">{t('summary.tapToEdit')}</p>
        <Button
          look="quiet"
          icon={isAllOpen ? chevronCollapseOutline : chevronExpandOutline}
          data-open-all
          onClick={() => setOpen(isAllOpen ? [] : topics.map(({ key }) => key))}
        >
          {t(isAllOpen ? 'summary.closeAll' : 'summary.openAll')}
        </Button>
      </div>
      {[...subjects.filter(({ parent }) => parent), ...subjects.filter(({ parent }) => !parent)].map((subject) => (
        <Card key={subject.entryId ?? ''} data-subject={subject.entryId ?? ''}>
          <h2>
            <bdi>{subject.parent ? entryName(t, subject) : t('summary.household')}</bdi>
          </h2>
          <div className="folds">
            {topics
              .filter((topic) => topic.subject === subject)
              .map((topic) => (
                <TopicFold
                  key={topic.key}
                  view={view}
                  topic={topic}
                  isOpen={open.includes(topic.key)}
                  onToggle={(isOpen) =>
                    setOpen(isOpen ? [...open, topic.key] : open.filter((key) => key !== topic.key))
                  }
                />
              ))}
          </div>
        </Card>
      ))}
    </div>
  );
});
