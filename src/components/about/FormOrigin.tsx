import type { FormTemplate } from '../../interfaces/template';
import { Fold } from '../../ui/Fold';
import { formatDate } from '../../utils/text/format';
import { SourceButton } from '../links/SourceButton';
import { useWording } from '../state/useWording';

/** Which edition the questions follow and what we could not check, for those who ask. */
export function FormOrigin({ template: { id, edition, checkedOn, sourceId } }: { template: FormTemplate }) {
  const { t } = useWording();
  const facts = Object.entries({ edition, checkedOn: checkedOn && formatDate(checkedOn) });
  return (
    <Fold id="origin" title={t('formPage.origin')}>
      <p>{t(`forms.${id}.note`, { defaultValue: '' })}</p>
      {facts
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <p key={name} className="muted small">
            {t(`formPage.${name}`)}: <bdi>{value}</bdi>
          </p>
        ))}
      <SourceButton sourceId={sourceId} />
    </Fold>
  );
}
