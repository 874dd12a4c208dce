import { globeOutline } from 'ionicons/icons';
import { userData } from '../../storage/appData';
import type { ControlProps } from '../../ui/Field';
import { Select } from '../../ui/Select';
import { LANGUAGES } from '../../utils/text/languages';
import { saved } from '../shell/dialogs';
import { useWording } from '../state/useWording';

const options = LANGUAGES.map(({ code, name }) => ({ value: code, label: name, lang: code }));

/** A field when given a `control`, else a small button. */
export function LanguagePicker({ control }: { control?: ControlProps }) {
  const { t, language } = useWording();
  return (
    <Select
      {...(control ?? { icon: globeOutline, 'aria-label': t('settings.language') })}
      value={language}
      options={options}
      onPick={(code) => void saved(userData.updateSettings({ language: code }))}
    />
  );
}
