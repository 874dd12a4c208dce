import type { FormDraft } from '../../interfaces/draft';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { paths, useNavigation } from '../navigation';

/** A stored estimate among the drafts. It opens on its result, where it can also be deleted. */
export function EstimateRow({ draft }: { draft: FormDraft }) {
  const { open } = useNavigation();
  return (
    <List>
      <Row data-draft-id={draft.id} title={<bdi>{draft.title}</bdi>} onClick={() => open(paths.estimate(draft.id))} />
    </List>
  );
}
