import { languageOutline } from 'ionicons/icons';
import { memo } from 'react';
import { userData } from '../../storage/appData';
import { loadWording } from '../../storage/texts';
import { Button } from '../../ui/Button';
import { Toggle } from '../../ui/Toggle';
import { useSteady } from '../../ui/useSteady';
import { screenFieldLabels, screenText } from '../../utils/text/screenText';
import { GERMAN } from '../../utils/text/translator';
import { LanguagePicker } from '../language/LanguagePicker';
import { ReadAloud } from '../language/ReadAloud';
import { translateBundled } from '../links/leaveTheApp';
import { saved, toast } from '../shell/dialogs';
import { useSettings } from '../state/useUserState';
import { useWording } from '../state/useWording';
import { useScreen } from './ScreenContext';

const setShowGerman = (isOn: boolean) => void saved(userData.updateSettings({ showGerman: isOn }));

const LanguageTools = memo(function LanguageTools({ onTranslate }: { onTranslate: () => void }) {
  const { t, language } = useWording();
  const { showGerman = false } = useSettings();
  return (
    <>
      <Button look="quiet" icon={languageOutline} onClick={onTranslate}>
        {t('translate.action')}
      </Button>
      <LanguagePicker />
      {language !== GERMAN && (
        <Toggle checked={showGerman} onCheck={setShowGerman}>
          {t('question.inGerman')}
        </Toggle>
      )}
    </>
  );
});

/** `beforeLeaving` saves, since the translator takes the user out of the app. */
export function QuestionTools({ subject, beforeLeaving }: { subject: string; beforeLeaving: () => void }) {
  const { t } = useWording();
  const { interview, screen } = useScreen();

  // German is the source, and a translation of a translation would add errors.
  const translate = useSteady(() => {
    beforeLeaving();
    loadWording(GERMAN, interview.template.library ?? []).then(
      (german) =>
        translateBundled(`${screenText(german.t, interview, screen)}\n${screenFieldLabels(interview, screen)}`.trim()),
      () => toast(t('links.offline')),
    );
  });
  return (
    <div className="cluster tools small">
      <ReadAloud subject={subject} text={() => screenText(t, interview, screen)} />
      <LanguageTools onTranslate={translate} />
    </div>
  );
}
