import { LetterRow } from '../components/replies/LetterRow';
import { SubPage } from '../components/shell/SubPage';
import { usePacks, useWording } from '../components/state/useWording';
import { lettersIn } from '../storage/bundledContent';
import { List } from '../ui/List';

export function ChangedPage() {
  const { t } = useWording();
  if (!usePacks('replies')) return null;
  return (
    <SubPage title={t('replies.changed')}>
      <p>{t('replies.changeIntro')}</p>
      <List>
        {lettersIn('change').map((id) => (
          <LetterRow key={id} id={id} />
        ))}
      </List>
    </SubPage>
  );
}
