import { paths, useNavigation } from '../components/navigation';
import { FreeAdvice } from '../components/replies/FreeAdvice';
import { LetterRow } from '../components/replies/LetterRow';
import { SubPage } from '../components/shell/SubPage';
import { usePacks, useWording } from '../components/state/useWording';
import { lettersFile } from '../storage/letterDrafts';
import { List } from '../ui/List';
import { Row } from '../ui/Row';

export function NoMoneyPage() {
  const { t } = useWording();
  const { open } = useNavigation();
  const { letters, applyWith } = lettersFile.noMoney;
  if (!usePacks('replies')) return null;
  return (
    <SubPage title={t('replies.noMoney')}>
      <List>
        {Object.keys(letters).map((id) => (
          <LetterRow key={id} id={id} />
        ))}
        <Row title={t('replies.notApplied')} onClick={() => open(paths.letter(applyWith))}>
          <span className="muted small">{t('replies.applyFirst')}</span>
        </Row>
      </List>
      <p>{t('letterLimits.emergency')}</p>
      <FreeAdvice />
    </SubPage>
  );
}
