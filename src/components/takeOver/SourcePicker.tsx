import { Row } from '../../ui/Row';
import { formatDay } from '../../utils/text/format';
import { paths, useNavigation } from '../navigation';
import { SubPage } from '../shell/SubPage';
import { formTitle } from '../state/useTemplate';
import { useWording } from '../state/useWording';
import { useSources } from './useSources';

export function SourcePicker({ templateId }: { templateId: string }) {
  const { t } = useWording();
  const { open } = useNavigation();
  const sources = useSources();
  return (
    <SubPage title={t('takeOver.pick')} parent={paths.form(templateId)}>
      <p>{t(sources.length > 0 ? 'takeOver.offer' : 'takeOver.nothing')}</p>
      <ul className="rows long">
        {sources.map((draft) => (
          <li key={draft.id}>
            <Row title={<bdi>{draft.title}</bdi>} onClick={() => open(paths.takeOver(templateId, draft.id))}>
              <span className="muted small">{formTitle(t, draft.templateId)}</span>
              <span className="muted small">
                {t(`drafts.${draft.status}`)} · {t('drafts.edited', { date: formatDay(draft.updatedAt) })}
              </span>
            </Row>
          </li>
        ))}
      </ul>
    </SubPage>
  );
}
