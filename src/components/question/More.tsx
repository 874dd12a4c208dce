import { Fragment } from 'react';
import { German } from '../../ui/German';
import { Picture } from '../../ui/Picture';
import { distinctSteps, screenFieldLabels } from '../../utils/text/screenText';
import { isHeading, questionLabel, questionMore, screenMore } from '../../utils/text/wording';
import { useWording } from '../state/useWording';
import { useScreen } from './ScreenContext';
import { Worded } from './Worded';

/** Where to find the answers, with examples and pictures, and the form's own labels in full. */
export function More() {
  const { t } = useWording();
  const { interview, screen } = useScreen();
  const labels = screenFieldLabels(interview, screen);
  const explained = distinctSteps(screen.steps).filter(({ question }) => question.picture ?? questionMore(t, question));
  return (
    <div className="more stack tight">
      {screenMore(t, screen) && (
        <p>
          <Worded terms text={(words) => screenMore(words, screen)} />
        </p>
      )}
      {explained.map((step) => {
        const { question, scope } = step;
        return (
          <Fragment key={question.id}>
            <p>
              {!isHeading(screen, step) && <strong>{questionLabel(t, question, scope)} </strong>}
              <Worded terms text={(words) => questionMore(words, question)} />
            </p>
            {question.picture && <Picture name={question.picture} label={t(`question.pictures.${question.picture}`)} />}
          </Fragment>
        );
      })}
      {labels && (
        <p className="muted small">
          {t('question.onForm')} <German className="labels">{labels}</German>
        </p>
      )}
    </div>
  );
}
