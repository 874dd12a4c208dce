import { useState } from 'react';

type PdfTools = typeof import('../../utils/pdf/inWorker');

interface Making<Result> {
  /** From 0 to 1 while it runs. */
  done?: number;
  hasFailed?: boolean;
  result?: Result;
}

/** Makes PDFs on demand; their code is loaded only then. */
export function useMaking<Result>(make: (tools: PdfTools, onProgress: (done: number) => void) => Promise<Result>) {
  const [making, setMaking] = useState<Making<Result>>({});
  function start() {
    setMaking({ done: 0 });
    // Progress comes over its own channel from the worker, and may arrive after the result.
    const onProgress = (done: number) => setMaking((now) => (now.done === undefined ? now : { done }));
    import('../../utils/pdf/inWorker')
      .then((tools) => make(tools, onProgress))
      .then(
        (result) => setMaking({ result }),
        () => setMaking({ hasFailed: true }),
      );
  }
  return { ...making, start, discard: () => setMaking({}) };
}
