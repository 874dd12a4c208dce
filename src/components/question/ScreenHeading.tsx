import { chevronDown, chevronUp, imageOutline } from 'ionicons/icons';
import { useState } from 'react';
import { needsName } from '../../utils/form/scope';
import { Icon } from '../../ui/Icon';
import { isHeading, questionMore, scopeName, screenHelp, screenLabel, screenMore } from '../../utils/text/wording';
import { useWording } from '../state/useWording';
import { More } from './More';
import { HEADING_ID, useScreen } from './ScreenContext';
import { Worded } from './Worded';

export function ScreenHeading() {
  const { t } = useWording();
  const { interview, screen } = useScreen();
  const [showsMore, setShowsMore] = useState(false);
  const { steps, scope } = screen;
  const hasPicture = steps.some(({ question }) => question.picture);
  const hasMore = hasPicture || screenMore(t, screen) || steps.some(({ question }) => questionMore(t, question));
  const isOptional = steps.length === 1 && isHeading(screen, steps[0]) && !steps[0].question.required;
  return (
    <div className="heading">
      {needsName(interview, scope) && <bdi className="person">{scopeName(t, scope)}</bdi>}
      <h1 id={HEADING_ID} tabIndex={-1}>
        <Worded terms text={(words) => screenLabel(words, screen)} />
      </h1>
      {(screenHelp(t, screen) || isOptional) && (
        <p className="muted">
          <Worded terms text={(words) => screenHelp(words, screen)} /> {isOptional && t('question.optional')}
        </p>
      )}
      {hasMore && (
        <button
          type="button"
          className="disclosure"
          aria-expanded={showsMore}

          onClick={() => setShowsMore(!showsMore)}
        >
          {hasPicture && <Icon icon={imageOutline} />}
          {t('question.more')}
          <Icon icon={showsMore ? chevronUp : chevronDown} />
        </button>
      )}
      {showsMore && <More />}
    </div>
  );
}
