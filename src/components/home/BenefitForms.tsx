import { informationCircleOutline } from 'ionicons/icons';
import { catalog } from '../../storage/bundledContent';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { paths, useNavigation } from '../navigation';
import { formTitle } from '../state/useTemplate';
import { useWording } from '../state/useWording';

/** One benefit's forms, under its name and its information button. */
export function BenefitForms({ benefit }: { benefit: string }) {
  const { t } = useWording();
  const { open } = useNavigation();
  const name = t(`benefits.${benefit}`);
  return (
    <section>
      <div className="with-action wrapping">
        <h2 className="row-text">{name}</h2>
        <Button
          look="quiet"
          icon={informationCircleOutline}
          aria-label={`${t('home.info')}: ${name}`}
          onClick={() => open(paths.topic(benefit))}
        >
          {t('home.info')}
        </Button>
      </div>
      <List>
        {catalog.forms
          .filter((form) => form.benefit === benefit)
          .map(({ id }) => (
            <Row key={id} data-template-id={id} title={formTitle(t, id)} onClick={() => open(paths.form(id))}>
              <span className="muted small">{t(`forms.${id}.issuer`, { defaultValue: '' })}</span>
            </Row>
          ))}
      </List>
    </section>
  );
}
