import { documentsOutline } from 'ionicons/icons';
import { useState, type ReactNode } from 'react';
import type { DeliveryRoute } from '../../interfaces/delivery';
import type { Departure } from '../../interfaces/package';
import type { PdfFile } from '../../interfaces/printing';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Select } from '../../ui/Select';
import { TextInput } from '../../ui/TextInput';
import { choicesFor } from '../../utils/handIn/departures';
import { dateInWords } from '../../utils/input/monthNames';
import { readDate } from '../../utils/input/readDate';
import { formatDate } from '../../utils/text/format';
import { inLatinDigits } from '../question/inLatinDigits';
import { saved, saveFailure } from '../shell/dialogs';
import { SubPage } from '../shell/SubPage';
import { useToday } from '../state/useToday';
import { useWording } from '../state/useWording';
import { DepartureChoice } from './DepartureChoice';
import { PdfPreview } from './PdfPreview';
import type { Recording } from './useRecording';

interface Props {
  recording: Recording;
  /** What has left the app for this handing-in; undefined while that is not known. */
  departures: Departure[] | undefined;
  /** The package that Send shows. It may have been copied by hand. */
  shown?: Departure;
  routes: DeliveryRoute[];
  route: DeliveryRoute;
  onRoute: (id: string) => void;
  onBack: () => void;
  children?: ReactNode;
}

export function NoteHandedIn({ recording, departures, shown, routes, route, onRoute, onBack, children }: Props) {
  const { t, language } = useWording();
  const today = useToday();
  const [text, setText] = useState(formatDate(recording.notedDay ?? today));
  const [isRefused, setRefused] = useState(false);
  const [isSaving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string>();
  const [pickedId, setPickedId] = useState<string>();
  const [files, setFiles] = useState<PdfFile[]>();
  const choices = departures ? choicesFor(route, departures, shown) : [];
  const chosen = choices.find(({ id }) => id === pickedId) ?? choices[0];
  const { value: day, error } = readDate({}, text, today, language);
  const problem = error ? t(`input.${error.key}`, error.values) : t('summary.missing');

  async function save({ withPackage }: { withPackage: boolean }): Promise<void> {
    setRefused(!day);
    if (!day || !chosen) return;
    setSaving(true);
    try {
      await recording.note(withPackage ? chosen : { ...chosen, inMemory: undefined }, route, day);
    } catch (cause) {
      setFailure(saveFailure(cause));
      setSaving(false);
    }
  }

  async function show({ id, inMemory }: Departure): Promise<void> {
    setFiles(inMemory?.files ?? (await recording.shelf.filesOf(id)));
  }

  // Its answers may be out of date, and it bears signatures, so it cannot be sent from here.
  if (files) return <PdfPreview title={t('preview.title')} files={files} onBack={() => setFiles(undefined)} readOnly />;

  const action = (
    <Button look="primary" disabled={!chosen} busy={isSaving} onClick={() => void save({ withPackage: true })}>
      {t('common.save')}
    </Button>
  );
  const alarm = failure && (
    <Notice tone="error">
      {failure}
      <Button look="quiet" busy={isSaving} onClick={() => void save({ withPackage: false })}>
        {t('record.withoutPackage')}
      </Button>
    </Notice>
  );
  return (
    <SubPage subject="note" title={t('record.noteTitle')} onBack={onBack} actions={action} alarm={alarm}>
      {children}
      <Field
        label={t('dates.handedInOn')}
        error={isRefused && !day ? problem : undefined}
        notes={day && <p className="ink">{dateInWords(day, language)}</p>}
      >
        {(control) => (
          <TextInput
            {...control}
            value={text}
            onText={(next) => inLatinDigits(next, setText)}
            dir="ltr"
            inputMode="decimal"
            placeholder={t('question.dateShape')}
          />
        )}
      </Field>
      <Field label={t('record.route')}>
        {(control) => (
          <Select
            {...control}
            value={route.id}
            options={routes.map(({ id }) => ({ value: id, label: t(`routes.${id}.name`) }))}
            onPick={onRoute}
          />
        )}
      </Field>
      {chosen && (
        <div className="stack tight">
          <DepartureChoice {...{ choices, chosen }} onPick={setPickedId} />
          <p>{t('record.noteHelp')}</p>
          <Button look="quiet" icon={documentsOutline} onClick={() => void saved(show(chosen))}>
            {t('preview.title')}
          </Button>
        </div>
      )}
    </SubPage>
  );
}
