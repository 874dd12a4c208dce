import type { KnownFact } from '../../interfaces/household';
import { knownBlocks } from '../../utils/household/knownLines';
import { listed } from '../../utils/text/direction';
import { useWording } from '../state/useWording';

/** `subject` is the entry that goes without saying. */
export function KnownLines({ facts, subject }: { facts: KnownFact[]; subject?: string }) {
  const wording = useWording();
  const blocks = knownBlocks(wording, facts, subject);
  return blocks.map(({ heading, about, lines }, index) => (
    <div key={index} className="known-block">
      {about && about !== blocks[index - 1]?.about && (
        <p className="person">
          <bdi>{about}</bdi>
        </p>
      )}
      {heading && <p className="known-heading small">{heading}</p>}
      <dl className="known">
        {lines.map(({ label, answer, names, isFigure }, line) => (
          <div key={line}>
            <dt className="muted small">
              {names.length > 0 && <bdi className="known-names">{listed(wording.t, names)}</bdi>}
              {label}
            </dt>
            <dd className="ink">
              <bdi dir={isFigure ? 'ltr' : undefined}>{answer}</bdi>
            </dd>
          </div>
        ))}
      </dl>
    </div>
  ));
}
