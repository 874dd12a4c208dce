import { openOutline } from 'ionicons/icons';
import { openLink } from '../components/leaveTheApp';
import { paths, useNavigation } from '../components/navigation';
import { UnsavedInterview } from '../components/question/UnsavedInterview';
import { SourceList } from '../components/SourceList';
import { SubPage } from '../components/SubPage';
import { formTitle, useTemplate } from '../components/useTemplate';
import { usePacks, useWording } from '../components/useWording';
import type { Interview } from '../interfaces/interview';
import { catalog, sourceById, sources } from '../storage/bundledContent';
import { Block } from '../ui/Block';
import { German } from '../ui/German';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { outcomesOf } from '../utils/form/outcomes';

function Outcomes({ interview, onBack }: { interview: Interview; onBack: () => void }) {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <SubPage title={t('guidePage.result')} onBack={onBack}>
      <p>{t('guidePage.caveat')}</p>
      <ul className="rows">
        {outcomesOf(interview).map(({ id, templateId, sourceId }) => {
          const source = sourceById(sourceId);
          const why = <span>{t(`outcomes.${id}`)}</span>;
          return (
            <li key={id}>
              {templateId && (
                <Row
                  data-template-id={templateId}
                  title={formTitle(t, templateId)}
                  onClick={() => navigation.replace(paths.form(templateId))}
                >
                  {why}
                </Row>
              )}
              {!templateId && source && (
                <Row
                  title={<German>{source.name}</German>}
                  endIcon={openOutline}
                  onClick={() => void openLink(source.url)}
                >
                  {why}
                </Row>
              )}
            </li>
          );
        })}
      </ul>
      <Block title={t('sourcesPage.freeAdvice')}>
        <SourceList sources={sources.filter((source) => source.freeAdvice)} />
      </Block>
      <Notice>{t('app.noAdvice')}</Notice>
    </SubPage>
  );
}

export function GuidePage() {
  const { t } = useWording();
  const navigation = useNavigation();
  const template = useTemplate(catalog.guideId);
  if (!usePacks('info') || !template) return null;
  return (
    <UnsavedInterview template={template} title={t('guidePage.notStored')} onExit={navigation.home}>
      {(interview, back) => <Outcomes interview={interview} onBack={back} />}
    </UnsavedInterview>
  );
}
