import { useState } from 'react';
import { TitleField } from '../components/drafts/TitleField';
import { useNewDraft } from '../components/drafts/useNewDraft';
import { FormFacts } from '../components/about/FormFacts';
import { MissingPage } from '../components/shell/MissingPage';
import { paths, useNavigation, useRouteParam, useRoutePath } from '../components/navigation';
import { FormOrigin } from '../components/about/FormOrigin';
import { SubPage } from '../components/shell/SubPage';
import { ForWhom } from '../components/household/ForWhom';
import { useHouseholdInView, useHouseholds } from '../components/household/useHouseholds';
import { catalogEntry, formTitle, useTemplate } from '../components/state/useTemplate';
import { usePacks, useWording } from '../components/state/useWording';
import { WithTerms } from '../components/language/WithTerms';
import type { FormTemplate } from '../interfaces/template';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

function FormDetail({ template }: { template: FormTemplate }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const name = formTitle(t, template.id);
  const { title, setTitle, start } = useNewDraft(template);
  const inView = useHouseholdInView();
  const isForSomeoneElse = useRoutePath() === paths.formForSomeoneElse(template.id);
  const [householdId, setHouseholdId] = useState(isForSomeoneElse ? '' : (inView?.id ?? ''));
  const isKnown = useHouseholds().some(
    ({ id, drafts }) => id === householdId && drafts.some(({ progress }) => progress !== 0),
  );
  const startEmpty = () => void start([], { householdId: householdId || undefined });

  return (
    <SubPage
      title={name}
      actions={
        <>
          <Button look={isKnown ? 'secondary' : 'primary'} onClick={startEmpty}>
            {t('formPage.start')}
          </Button>
          {isKnown && (
            <Button look="primary" onClick={() => navigation.open(paths.review(template.id, householdId))}>
              {t('household.useKnown')}
            </Button>
          )}
        </>
      }
    >
      <p>
        <WithTerms text={t(`forms.${template.id}.purpose`, { defaultValue: '' })} />
      </p>
      <ForWhom householdId={householdId} onPick={setHouseholdId} />
      {isKnown && <p className="muted small">{t('household.twoWays')}</p>}
      <FormFacts template={template} />
      {template.informalLetter && (
        <Notice title={t('formPage.letterTitle')}>
          <p>{t('formPage.letterText')}</p>
          <Button look="quiet" onClick={() => navigation.open(paths.letter(template.id))}>
            {t('formPage.letter')}
          </Button>
        </Notice>
      )}
      <TitleField title={title} onTitle={setTitle} onEnter={startEmpty} />
      <FormOrigin template={template} />
    </SubPage>
  );
}

function LoadedForm({ id }: { id: string }) {
  const template = useTemplate(id);
  const hasTexts = usePacks('info');
  return template && hasTexts && <FormDetail key={id} template={template} />;
}

export function FormPage() {
  const id = useRouteParam('templateId');
  return catalogEntry(id) ? <LoadedForm id={id} /> : <MissingPage reason="form" />;
}
