import { globeOutline } from 'ionicons/icons';
import type { ControlProps } from '../../ui/Field';
import { Select } from '../../ui/Select';
import { LANGUAGES } from '../../utils/text/languages';
import { useWording } from '../state/useWording';
import { chooseLanguage } from './chooseLanguage';

export const languageOptions = LANGUAGES.map(({ code, name }) => ({ value: code, label: name, lang: code }));

/** A field when given a `control`, else a small button. */
export function LanguagePicker({ control }: { control?: ControlProps }) {
  const { t, language } = useWording();
  return (
    <Select
      {...(control ?? { icon: globeOutline, 'aria-label': t('settings.language') })}
      value={language}
      options={languageOptions}
      onPick={(code) => void chooseLanguage(code)}
    />
  );
}
