import { Chips } from '../../ui/Chips';
import { useWording } from '../state/useWording';
import { chooseLanguage } from './chooseLanguage';
import { languageOptions } from './LanguagePicker';

/** Every language at a glance, for someone who cannot read the one that is shown. */
export function LanguageChoice() {
  const { t, language } = useWording();
  return (
    <Chips
      label={t('settings.language')}
      value={language}
      options={languageOptions}
      onPick={(code) => void chooseLanguage(code)}
    />
  );
}
