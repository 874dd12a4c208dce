import { useRef, useState } from 'react';
import { saved } from '../components/dialogs';
import { TitleField } from '../components/drafts/TitleField';
import { FormFacts } from '../components/FormFacts';
import { MissingPage } from '../components/MissingPage';
import { paths, useNavigation, useRouteParam } from '../components/navigation';
import { SourceButton } from '../components/SourceButton';
import { SubPage } from '../components/SubPage';
import { catalogEntry, formTitle, useTemplate } from '../components/useTemplate';
import { useWording } from '../components/useWording';
import { WithTerms } from '../components/WithTerms';
import type { FormTemplate } from '../interfaces/template';
import { userData } from '../storage/appData';
import { startDraft } from '../storage/draftActions';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { readTitle, titleExcess, uniqueTitle } from '../utils/text/draftTitle';
import { formatDate, today } from '../utils/text/format';

function FormDetail({ template }: { template: FormTemplate }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const name = formTitle(t, template.id);
  const [usualTitle] = useState(() =>
    uniqueTitle(
      `${name} ${formatDate(today())}`,
      userData.state.getState().drafts.map((draft) => draft.title),
    ),
  );
  const [title, setTitle] = useState(usualTitle);
  const starting = useRef(false);

  async function start(): Promise<void> {
    if (starting.current || titleExcess(title) > 0) return;
    starting.current = true;
    const draftId = startDraft(userData, template, readTitle(title, usualTitle));
    if (await saved(draftId)) navigation.replace(paths.question(await draftId));
    else starting.current = false;
  }

  return (
    <SubPage
      title={name}
      actions={
        <Button look="primary" onClick={() => void start()}>
          {t('formPage.start')}
        </Button>
      }
    >
      <p>
        <WithTerms text={t(`forms.${template.id}.purpose`, { defaultValue: '' })} />
      </p>
      <TitleField title={title} onTitle={setTitle} onEnter={() => void start()} />
      {template.informalLetter && (
        <Notice title={t('formPage.letterTitle')}>
          <p>{t('formPage.letterText')}</p>
          <Button look="quiet" onClick={() => navigation.open(paths.letter(template.id))}>
            {t('formPage.letter')}
          </Button>
        </Notice>
      )}
      <FormFacts template={template} />
      <SourceButton sourceId={template.sourceId} />
    </SubPage>
  );
}

function LoadedForm({ id }: { id: string }) {
  const template = useTemplate(id);
  return template && <FormDetail key={id} template={template} />;
}

export function FormPage() {
  const id = useRouteParam('templateId');
  return catalogEntry(id) ? <LoadedForm id={id} /> : <MissingPage reason="form" />;
}
