import type { ReactNode } from 'react';
import type { Departure } from '../../interfaces/package';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { confirm, saved } from '../shell/dialogs';
import { useWording } from '../state/useWording';
import { LeftAt } from './DepartureChoice';
import type { Recording } from './useRecording';

interface Props {
  title: string;
  recording: Recording;
  departures: Departure[];
  onNote: () => void;
  children?: ReactNode;
}

/** Asks whether packages that left the app on an earlier visit went to the office. */
export function EarlierPackages({ title, recording, departures, onNote, children }: Props) {
  const { t } = useWording();
  const [latest] = departures;
  if (!latest) return null;

  async function discard(): Promise<void> {
    const question = { title: t('record.no'), message: t('record.noText'), ok: t('drafts.delete') };
    if (await confirm(question)) await saved(recording.shelf.discard(departures));
  }

  return (
    <Card data-earlier-packages>
      <div className="stack tight">
        <h2>{title}</h2>
        <LeftAt departure={latest} />
        {children}
        <Button onClick={onNote}>{t('record.yes')}</Button>
        <Button look="quiet" onClick={() => void discard()}>
          {t('record.no')}
        </Button>
      </div>
    </Card>
  );
}
