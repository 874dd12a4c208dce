import { alertCircleOutline, checkmarkCircleOutline, ellipseOutline } from 'ionicons/icons';
import { Fragment, memo } from 'react';
import type { Scope } from '../../interfaces/interview';
import { Fold } from '../../ui/Fold';
import { List } from '../../ui/List';
import { doubtsAbout } from '../../utils/form/doubts';
import { isMissing } from '../../utils/form/progress';
import { stepKey } from '../../utils/form/scope';
import { contextOf, stepsOf, type Cluster, type Topic } from '../../utils/form/summary';
import { joined } from '../../utils/text/direction';
import { entryName, sectionTitle } from '../../utils/text/wording';
import { SummaryRow } from './SummaryRow';
import type { SummaryView } from './SummaryView';

interface Props {
  view: SummaryView;
  topic: Topic;
  isOpen: boolean;
  onToggle: (key: string, isOpen: boolean) => void;
}

function Answers({ view, cluster: { steps } }: { view: SummaryView; cluster: Cluster }) {
  const contexts = steps.map((step) => contextOf(view.wording, view.interview, step));
  return (
    <List>
      {steps.map((step, index) => (
        <SummaryRow
          key={stepKey(step)}
          view={view}
          step={step}
          context={contexts[index] === contexts[index - 1] ? undefined : contexts[index]}
        />
      ))}
    </List>
  );
}

export const TopicFold = memo(function TopicFold({ view, topic, isOpen, onToggle }: Props) {
  const { t } = view.wording;
  const steps = stepsOf(topic);
  const missing = steps.filter(isMissing).length;
  const doubted = steps.filter((step) => doubtsAbout(view.interview, step).length > 0).length;
  const skipped = steps.filter((step) => step.value === undefined).length - missing;
  const note = missing + doubted + skipped > 0 && (
    <span className="cluster small">
      {missing > 0 && <span className="alarm">{t('summary.open', { number: missing })}</span>}
      {doubted > 0 && <strong>{t('summary.toCheck', { number: doubted })}</strong>}
      {skipped > 0 && <span className="muted">{t('summary.skippedCount', { number: skipped })}</span>}
    </span>
  );
  const icon = doubted > 0 ? alertCircleOutline : missing > 0 ? ellipseOutline : checkmarkCircleOutline;
  const pathTo = (scope: Scope): string[] =>
    scope === topic.subject || !scope.parent ? [] : [...pathTo(scope.parent), entryName(t, scope)];
  const subject = topic.subject.parent && <span className="unseen"> – {entryName(t, topic.subject)}</span>;

  return (
    <Fold
      id={topic.key}
      title={
        <>
          {sectionTitle(t, topic.section)}
          {subject}
        </>
      }
      {...{ note, icon, isOpen }}
      onToggle={(isNowOpen) => onToggle(topic.key, isNowOpen)}
    >
      {topic.clusters
        .filter((cluster) => cluster.steps.length > 0)
        .map((cluster) => (
          <Fragment key={cluster.scope.entryId ?? ''}>
            {cluster.scope !== topic.subject && (
              <h3>
                <bdi className="person">{joined(t, pathTo(cluster.scope))}</bdi>
              </h3>
            )}
            <Answers view={view} cluster={cluster} />
          </Fragment>
        ))}
    </Fold>
  );
});
