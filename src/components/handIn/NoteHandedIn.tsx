import { useState } from 'react';
import type { DeliveryRoute } from '../../interfaces/delivery';
import type { PackageShelf } from '../../storage/packageShelf';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Select } from '../../ui/Select';
import { TextInput } from '../../ui/TextInput';
import { dateInWords } from '../../utils/input/monthNames';
import { readDate } from '../../utils/input/readDate';
import { formatDate } from '../../utils/text/format';
import { inLatinDigits } from '../question/inLatinDigits';
import { saveFailure } from '../shell/dialogs';
import { SubPage } from '../shell/SubPage';
import { useToday } from '../state/useToday';
import { useWording } from '../state/useWording';
import type { Packed } from './usePackage';

/** Where a handing-in is recorded. The short letter has none. */
export interface Recording {
  shelf: PackageShelf;
  /** The day that the user has already typed into the Summary. */
  notedDay?: string;
  /** The package is being shared or saved. */
  leave: (packed: Packed) => () => void;
  note: (packed: Packed, route: DeliveryRoute, day: string, keeping: { withPackage: boolean }) => Promise<void>;
}

interface Props {
  recording: Recording;
  packed: Packed | undefined;
  routes: DeliveryRoute[];
  route: DeliveryRoute;
  onRoute: (id: string) => void;
  onBack: () => void;
}

export function NoteHandedIn({ recording, packed, routes, route, onRoute, onBack }: Props) {
  const { t, language } = useWording();
  const today = useToday();
  const [text, setText] = useState(formatDate(recording.notedDay ?? today));
  const [isRefused, setRefused] = useState(false);
  const [isSaving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string>();
  const { value: day, error } = readDate({}, text, today, language);
  const problem = error ? t(`input.${error.key}`, error.values) : t('summary.missing');

  async function save({ withPackage }: { withPackage: boolean }): Promise<void> {
    setRefused(!day);
    if (!day || !packed) return;
    setSaving(true);
    try {
      await recording.note(packed, route, day, { withPackage });
    } catch (cause) {
      setFailure(saveFailure(cause));
      setSaving(false);
    }
  }

  const action = (
    <Button look="primary" disabled={!packed} busy={isSaving} onClick={() => void save({ withPackage: true })}>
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
      <p>{t('record.noteHelp')}</p>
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
    </SubPage>
  );
}
