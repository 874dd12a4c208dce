import type { FormDraft } from '../../interfaces/draft';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { isFollowedUp } from '../../utils/handIn/shortLetters';
import { formatDate } from '../../utils/text/format';
import { paths, useNavigation } from '../navigation';
import { useUserState } from '../state/useUserState';
import { useWording } from '../state/useWording';

/** A short letter among the drafts. It opens on its record, where it can also be removed. */
export function ShortLetterRow({ draft }: { draft: FormDraft }) {
  const { t } = useWording();
  const { open } = useNavigation();
  const { id, title, handedInOn } = draft;
  const awaitsForm = useUserState(({ drafts }) => handedInOn !== undefined && !isFollowedUp(draft, drafts));
  return (
    <List>
      <Row data-draft-id={id} title={<bdi>{title}</bdi>} onClick={() => open(paths.handIn(id))}>
        <span className={handedInOn ? 'done small' : 'ink small'}>
          {handedInOn ? `${t('dates.handedInOn')} ${formatDate(handedInOn)}` : t('shortLetter.waiting')}
        </span>
        {awaitsForm && <span className="ink small">{t('shortLetter.formFollows')}</span>}
      </Row>
    </List>
  );
}
