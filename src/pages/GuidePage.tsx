import { openOutline } from 'ionicons/icons';
import { Fragment } from 'react';
import { openLink } from '../components/links/leaveTheApp';
import { paths, useNavigation } from '../components/navigation';
import { UnsavedInterview } from '../components/question/UnsavedInterview';
import { SourceList } from '../components/links/SourceList';
import { SubPage } from '../components/shell/SubPage';
import { formTitle, useTemplate } from '../components/state/useTemplate';
import { usePacks, useWording } from '../components/state/useWording';
import type { AnswerIndex, Interview } from '../interfaces/interview';
import { catalog, sourceById, sources } from '../storage/bundledContent';
import { Block } from '../ui/Block';
import { German } from '../ui/German';
import { List } from '../ui/List';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { useKept } from '../ui/stack/pageContext';
import { outcomesOf } from '../utils/form/outcomes';

interface Props {
  interview: Interview;
  onBack: () => void;
  onOpenForm: (templateId: string) => void;
}

function Outcomes({ interview, onBack, onOpenForm }: Props) {
  const { t } = useWording();
  return (
    <SubPage title={t('guidePage.result')} onBack={onBack}>
      <p>{t('guidePage.caveat')}</p>
      <List>
        {outcomesOf(interview).map(({ id, templateId, sourceId }) => {
          const source = sourceById(sourceId);
          const why = <span>{t(`outcomes.${id}`)}</span>;
          return (
            <Fragment key={id}>
              {templateId && (
                <Row
                  data-template-id={templateId}
                  title={formTitle(t, templateId)}
                  onClick={() => onOpenForm(templateId)}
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
            </Fragment>
          );
        })}
      </List>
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
  // Back from a suggested form returns to the other suggestions.
  const [finishedWith, keep] = useKept<AnswerIndex | undefined>('answers', undefined);
  if (!usePacks('info') || !template) return null;

  function openForm(templateId: string, answers: AnswerIndex): void {
    keep(answers);
    navigation.open(paths.form(templateId));
  }
  return (
    <UnsavedInterview
      template={template}
      title={t('guidePage.notStored')}
      onExit={navigation.home}
      finishedWith={finishedWith}
    >
      {(interview, back, answers) => (
        <Outcomes interview={interview} onBack={back} onOpenForm={(id) => openForm(id, answers)} />
      )}
    </UnsavedInterview>
  );
}
