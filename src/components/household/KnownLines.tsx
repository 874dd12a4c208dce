import type { KnownFact } from '../../interfaces/household';
import type { Wording } from '../../interfaces/ports';
import { isFigures } from '../../utils/input/readInput';
import { answerText } from '../../utils/text/answerText';
import { questionLabel, scopeName } from '../../utils/text/wording';
import { useWording } from '../state/useWording';

interface Line {
  label: string;
  answer: string;
  names: string[];
  isFigure: boolean;
}

/** People who gave the same answer share a line. A list that has entries speaks through their lines. */
function linesOf(wording: Wording, facts: KnownFact[]): Line[] {
  const lines = new Map<string, Line>();
  for (const { value, source } of facts) {
    const { question, scope, entries } = source.step;
    if (!value || entries?.length) continue;
    const answer = answerText(wording, source.interview, { ...source.step, value });
    const key = `${question.id} ${answer}`;
    const names = [...(lines.get(key)?.names ?? []), scopeName(wording.t, scope)].filter(Boolean);
    const label = questionLabel(wording.t, question, names.length > 1 ? undefined : scope);
    lines.set(key, { label, answer, names, isFigure: isFigures(question) });
  }
  return [...lines.values()];
}

export function KnownLines({ facts, withNames }: { facts: KnownFact[]; withNames: boolean }) {
  return (
    <dl className="known">
      {linesOf(useWording(), facts).map(({ label, answer, names, isFigure }, index) => (
        <div key={index}>
          <dt className="muted small">
            {withNames && names.length > 0 && <bdi className="known-names">{names.join(', ')}</bdi>}
            {label}
          </dt>
          <dd className="ink">
            <bdi dir={isFigure ? 'ltr' : undefined}>{answer}</bdi>
          </dd>
        </div>
      ))}
    </dl>
  );
}
