import type { Interview } from '../../interfaces/interview';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { leftOutOf } from '../../utils/form/leftOut';
import { listed } from '../../utils/text/direction';
import { scopeName } from '../../utils/text/wording';
import { paths, useNavigation } from '../navigation';
import { formTitle } from '../state/useTemplate';
import { useWording } from '../state/useWording';

/** Names whoever is listed but not covered, says why, and leads to the application that could cover them. */
export function LeftOutNotice({ interview }: { interview: Interview }) {
  const { t } = useWording();
  const { open } = useNavigation();
  const groups = leftOutOf(interview);
  if (groups.length === 0) return null;
  return (
    <Notice data-left-out tone="warning" title={t('leftOut.title')}>
      <List>
        {groups.map(({ reason: { id, templateId, sameApplicant }, people }) => {
          const pathTo = sameApplicant ? paths.form : paths.formForSomeoneElse;
          return (
            <Row
              key={`${id} ${String(sameApplicant)}`}
              data-reason={id}
              onClick={templateId ? () => open(pathTo(templateId)) : undefined}
            >
              <span className="row-title">
                <bdi>
                  {listed(
                    t,
                    people.map((person) => scopeName(t, person)),
                  )}
                </bdi>
              </span>
              <span className="small">{t(`leftOut.${id}`)}</span>
              {templateId && <span className="ink small">{formTitle(t, templateId)}</span>}
            </Row>
          );
        })}
      </List>
    </Notice>
  );
}
