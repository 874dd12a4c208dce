import { businessOutline, folderOpenOutline, timeOutline } from 'ionicons/icons';
import type { FormTemplate } from '../../interfaces/template';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { selectInterview } from '../../utils/form/selectors';
import { today } from '../../utils/text/format';
import { WithTerms } from '../language/WithTerms';
import { catalogEntry } from '../state/useTemplate';
import { useWording } from '../state/useWording';

const NO_ANSWERS = new Map();
const MINUTES_A_SCREEN = 0.6;

/** How long a form takes, what to have at hand and who gets it. Needs the text pack `info`. */
export function FormFacts({ template }: { template: FormTemplate }) {
  const { t } = useWording();
  const { id, issuer = '' } = template;
  const { screens } = selectInterview(template, NO_ANSWERS, today());
  // These are the screens of one person to whom nothing applies. A family takes about twice as long.
  const minutes = Math.ceil((screens.length * MINUTES_A_SCREEN) / 5) * 5;
  const atHand = catalogEntry(id)?.atHand ?? [];
  const size = {
    sections: new Set(template.sections.map((section) => section.id)).size,
    questions: screens.flatMap((screen) => screen.steps).length,
  };
  return (
    <List>
      <Row icon={timeOutline} title={t('formPage.duration', { least: minutes, most: minutes * 2 })}>
        <span className="muted small">{t('formPage.size', size)}</span>
      </Row>
      {atHand.length > 0 && (
        <Row icon={folderOpenOutline} title={t('formPage.atHand')}>
          <ul className="bullets">
            {atHand.map((thing) => (
              <li key={thing}>
                <WithTerms text={t(`atHand.${thing}`)} />
              </li>
            ))}
          </ul>
          <span className="muted small">{t('formPage.atHandNote')}</span>
        </Row>
      )}
      <Row icon={businessOutline} title={<bdi>{t(`forms.${id}.issuer`, { defaultValue: issuer })}</bdi>}>
        <span className="muted small">{t('formPage.issuer')}</span>
      </Row>
    </List>
  );
}
