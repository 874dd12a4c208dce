import { useEffect, useRef, useState } from 'react';
import type { Watch } from '../../utils/pdf/inWorker';

type PdfTools = typeof import('../../utils/pdf/inWorker');

interface Making<Result> {
  /** From 0 to 1 while it runs. */
  done?: number;
  hasFailed?: boolean;
  result?: Result;
}

/** Makes PDFs on demand; their code is loaded only then. A new start and leaving both cancel the work. */
export function useMaking<Result, Options extends unknown[] = []>(
  make: (tools: PdfTools, watch: Watch, ...options: Options) => Promise<Result>,
) {
  const [making, setMaking] = useState<Making<Result>>({});
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  function start(...options: Options) {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const update = (next: Making<Result>) => signal.aborted || setMaking(next);
    const onProgress = (done: number) => void update({ done });
    setMaking({ done: 0 });
    import('../../utils/pdf/inWorker')
      .then((tools) => make(tools, { onProgress, signal }, ...options))
      .then(
        (result) => update({ result }),
        () => update({ hasFailed: true }),
      );
  }
  return { ...making, start };
}
