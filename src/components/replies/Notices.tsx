import type { FormDraft } from '../../interfaces/draft';
import { Block } from '../../ui/Block';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { noticesWith } from '../../utils/letters/notices';
import { formatDate } from '../../utils/text/format';
import { paths, useNavigation } from '../navigation';
import { useUserState } from '../state/useUserState';
import { useWording } from '../state/useWording';

function pathOf({ id, status, currentQuestionId }: FormDraft): string {
  if (status === 'complete') return paths.handIn(id);
  return currentQuestionId === null ? paths.summary(id) : paths.question(id);
}

/** The notices of one change, so that no office is forgotten. Nothing for any other draft. */
export function Notices({ draftId }: { draftId: string }) {
  const { t } = useWording();
  const { open } = useNavigation();
  const notices = noticesWith(
    draftId,
    useUserState(({ drafts }) => drafts),
  );
  if (notices.length < 2) return null;
  return (
    <Block title={t('replies.notices')}>
      <List>
        {notices.map((notice) => (
          <Row
            key={notice.id}
            data-notice={notice.id}
            title={<bdi>{notice.title}</bdi>}
            onClick={notice.id === draftId ? undefined : () => open(pathOf(notice))}
          >
            <span className={notice.handedInOn ? 'done small' : 'muted small'}>
              {notice.handedInOn ? t('replies.sent', { date: formatDate(notice.handedInOn) }) : t('replies.notSent')}
            </span>
          </Row>
        ))}
      </List>
    </Block>
  );
}
