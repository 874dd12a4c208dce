import { languageOutline } from 'ionicons/icons';
import { Button } from '../../ui/Button';
import { Toggle } from '../../ui/Toggle';
import { screenFieldLabels, screenText } from '../../utils/text/screenText';
import { GERMAN } from '../../utils/text/translator';
import { LanguagePicker } from '../language/LanguagePicker';
import { translateBundled } from '../links/leaveTheApp';
import { useWording } from '../state/useWording';
import { useScreen } from './ScreenContext';

interface Props {
  showsGerman: boolean;
  onShowGerman: (shown: boolean) => void;
  /** Saves, since the translator takes the user out of the app. */
  beforeLeaving: () => void;
}

export function QuestionTools({ showsGerman, onShowGerman, beforeLeaving }: Props) {
  const { t, language } = useWording();
  const { interview, screen } = useScreen();
  const translate = () => {
    beforeLeaving();
    const text = `${screenText(t, interview, screen)}\n${screenFieldLabels(interview, screen)}`;
    void translateBundled(text.trim(), language);
  };
  return (
    <div className="cluster tools small">
      {language !== GERMAN && (
        <Toggle checked={showsGerman} onCheck={onShowGerman}>{t('question.inGerman')}</Toggle>
      )}
      <Button look="quiet" icon={languageOutline} onClick={translate}>
        {t('translate.action')}
      </Button>
      <LanguagePicker />
    </div>
  );
}
