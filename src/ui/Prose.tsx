import type { ReactNode } from 'react';

interface Props {
  text: string;
  renderLine?: (line: string) => ReactNode;
}

/** Plain text in which each line is a paragraph and lines that start with "- " are a list. */
export function Prose({ text, renderLine = (line) => line }: Props) {
  const blocks = text.match(/(?:^- .*\n?)+|^.+$/gm) ?? [];
  return (
    <div className="prose stack tight">
      {blocks.map((block) =>
        block.startsWith('- ') ? (
          <ul key={block}>
            {block
              .trim()
              .split('\n')
              .map((line) => (
                <li key={line}>{renderLine(line.slice(2))}</li>
              ))}
          </ul>
        ) : (
          <p key={block}>{renderLine(block)}</p>
        ),
      )}
    </div>
  );
}
