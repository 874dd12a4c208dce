import { paths, useNavigation } from '../components/navigation';
import { LetterRow } from '../components/replies/LetterRow';
import { SubPage } from '../components/shell/SubPage';
import { catalogEntry, formTitle } from '../components/state/useTemplate';
import { usePacks, useWording } from '../components/state/useWording';
import { LETTER_GROUPS } from '../interfaces/reply';
import { lettersIn } from '../storage/bundledContent';
import { lettersFile } from '../storage/letterDrafts';
import { Block } from '../ui/Block';
import { List } from '../ui/List';
import { Row } from '../ui/Row';

export function WritePage() {
  const { t } = useWording();
  const { open } = useNavigation();
  if (!usePacks('replies')) return null;
  return (
    <SubPage title={t('replies.write')}>
      <p>{t('replies.fixedWording')}</p>
      {LETTER_GROUPS.filter((group) => group !== 'change').map((group) => (
        <Block key={group} title={t(`replies.groups.${group}`)}>
          <List>
            {lettersIn(group).map((id) => (
              <LetterRow key={id} id={id} />
            ))}
            {lettersFile.relatedForms
              .filter((form) => form.group === group && catalogEntry(form.id))
              .map(({ id, about }) => (
                <Row key={id} title={formTitle(t, id)} onClick={() => open(paths.form(id))}>
                  <span className="muted small">{t(about)}</span>
                </Row>
              ))}
          </List>
        </Block>
      ))}
      <List>
        <Row title={t('replies.changed')} onClick={() => open(paths.changed)} />
      </List>
    </SubPage>
  );
}
