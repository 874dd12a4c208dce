import { createOutline } from 'ionicons/icons';
import type { FormDraft } from '../../interfaces/draft';
import type { LetterKind, Received } from '../../interfaces/received';
import { correspondence, senderById } from '../../storage/correspondence';
import { Block } from '../../ui/Block';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { repliesTo } from '../../utils/dates/receivedLetter';
import { formatDate } from '../../utils/text/format';
import { paths, useNavigation } from '../navigation';
import { formTitle } from '../state/useTemplate';
import { useToday } from '../state/useToday';
import { useUserState } from '../state/useUserState';
import { useWording } from '../state/useWording';

/** The replies that fit, each leading to the one that is begun, or to a new one with the letter's details. */
export function LetterReplies({ draft, received, kind }: { draft: FormDraft; received: Received; kind: LetterKind }) {
  const { t } = useWording();
  const { open } = useNavigation();
  const drafts = useUserState((state) => state.drafts);
  const today = useToday();
  const hasPassed = (draft.dueOn ?? today) < today;
  const sender = senderById(received.sender);
  const replies = repliesTo(received, kind, sender, correspondence, hasPassed);
  const isForCourt = received.remedy === 'klage';
  if (replies.length === 0 && !isForCourt) return null;
  return (
    <Block title={t('received.canDo')}>
      {isForCourt && <p>{t('received.toCourt')}</p>}
      <List>
        {replies.map(({ templateId, answers }) => {
          const begun = drafts.find((other) => other.replyTo === draft.id && other.templateId === templateId);
          const start = {
            householdId: draft.householdId,
            office: sender?.office,
            date: sender && received.date,
            dueOn: hasPassed || !answers ? undefined : draft.dueOn,
            replyTo: answers ? draft.id : undefined,
          };
          const path = begun ? paths.summary(begun.id) : paths.newLetter(templateId, start);
          return (
            <Row
              key={templateId}
              data-reply={templateId}
              icon={createOutline}
              title={formTitle(t, templateId)}
              onClick={() => open(path)}
            >
              {begun && (
                <span className="ink small">
                  {begun.handedInOn ? `${t('dates.handedInOn')} ${formatDate(begun.handedInOn)}` : t('received.begun')}
                </span>
              )}
            </Row>
          );
        })}
      </List>
    </Block>
  );
}
