import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Notice } from '../../ui/Notice';
import { Option } from '../../ui/Option';
import '../../ui/preview.css';
import { useWording } from '../state/useWording';

const WIDEST_CANVAS = 1800;

interface PageProps {
  pdf: PDFDocumentProxy;
  number: number;
  onFail: () => void;
}

/** Holds pixels only while on screen: a large family's papers would exceed a phone's canvas memory. */
function PdfPage({ pdf, number, onFail }: PageProps) {
  const { t } = useWording();
  const frame = useRef<HTMLDivElement>(null);
  const [isOnScreen, setOnScreen] = useState(false);
  const fail = useEffectEvent(onFail);

  useEffect(() => {
    const observer = new IntersectionObserver((entries) => setOnScreen(entries.at(-1)?.isIntersecting ?? false));
    if (frame.current) observer.observe(frame.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    if (!isOnScreen) return;
    const canvas = document.createElement('canvas');
    let isWanted = true;
    const drawing = pdf.getPage(number).then((page) => {
      const width = Math.min((frame.current?.clientWidth ?? 0) * Math.max(devicePixelRatio, 2), WIDEST_CANVAS);
      const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      return page.render({ canvas, viewport });
    });
    drawing
      .then(({ promise }) => promise)
      .then(
        () => isWanted && frame.current?.append(canvas),
        () => isWanted && fail(),
      );
    return () => {
      isWanted = false;
      canvas.remove();
      drawing.then(
        (task) => {
          task.cancel();
          canvas.width = 0;
        },
        () => undefined,
      );
    };
  }, [pdf, number, isOnScreen]);

  const label = t('preview.page', { number, total: pdf.numPages });
  return (
    <div>
      <p className="muted small" aria-hidden>
        {label}
      </p>
      <div ref={frame} className="pdf-page" role="img" aria-label={label} />
    </div>
  );
}

/** Give it a new `key` with new bytes. */
export function PdfPages({ bytes }: { bytes: Uint8Array }) {
  const { t } = useWording();
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const [hasFailed, setFailed] = useState(false);
  const [isEnlarged, setEnlarged] = useState(false);

  useEffect(() => {
    let isWanted = true;
    const opening = import('../../utils/pdf/pdfjs').then(({ openPdf }) => openPdf(bytes));
    opening.then(({ promise }) => promise).then(setPdf, () => isWanted && setFailed(true));
    return () => {
      isWanted = false;
      opening.then((task) => task.destroy()).catch(() => undefined);
    };
  }, [bytes]);

  if (hasFailed) return <Notice tone="error">{t('preview.failed')}</Notice>;
  return (
    <div className="stack tight">
      <Option plain checked={isEnlarged} onCheck={setEnlarged}>
        {t('preview.enlarge')}
      </Option>
      <div
        className={isEnlarged ? 'pdf-pages enlarged' : 'pdf-pages'}
        dir="ltr"
        role="group"
        aria-label={t('preview.title')}
        tabIndex={0}
      >
        {pdf ? (
          Array.from({ length: pdf.numPages }, (_, index) => (
            <PdfPage
              key={`${index} ${String(isEnlarged)}`}
              pdf={pdf}
              number={index + 1}
              onFail={() => setFailed(true)}
            />
          ))
        ) : (
          <div className="pdf-page" aria-busy />
        )}
      </div>
    </div>
  );
}
