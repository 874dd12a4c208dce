import { Row } from '../../ui/Row';
import { paths, useNavigation } from '../navigation';
import { formTitle } from '../state/useTemplate';
import { useWording } from '../state/useWording';

/** Needs the text pack `replies`. */
export function LetterRow({ id }: { id: string }) {
  const { t } = useWording();
  const { open } = useNavigation();
  const purpose = t(`forms.${id}.purpose`, { defaultValue: '' });
  return (
    <Row data-letter={id} title={formTitle(t, id)} onClick={() => open(paths.newLetter(id))}>
      {purpose && <span className="muted small">{purpose}</span>}
    </Row>
  );
}
