import type { FormTemplate } from '../../interfaces/template';
import { selectInterview } from '../../utils/form/selectors';
import { formatDate, today } from '../../utils/text/format';
import { useWording } from '../state/useWording';

const NO_ANSWERS = new Map();

export function FormFacts({ template }: { template: FormTemplate }) {
  const { t } = useWording();
  const { id, issuer = '', edition, checkedOn } = template;
  const { screens } = selectInterview(template, NO_ANSWERS, today());
  const facts = {
    issuer: t(`forms.${id}.issuer`, { defaultValue: issuer }),
    sections: String(new Set(template.sections.map((section) => section.id)).size),
    questions: t('formPage.estimate', { number: screens.flatMap((screen) => screen.steps).length }),
    edition,
    checkedOn: checkedOn && formatDate(checkedOn),
  };
  return (
    <>
      <dl className="rows facts">
        {Object.entries(facts)
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <div key={name} className="padded">
              <dt>{t(`formPage.${name}`)}</dt>
              <dd>
                <bdi>{value}</bdi>
              </dd>
            </div>
          ))}
      </dl>
      <p className="muted small">{t(`forms.${id}.note`, { defaultValue: '' })}</p>
    </>
  );
}
