import { alertCircleOutline, chatbubbleEllipsesOutline, leafOutline, lockClosedOutline } from 'ionicons/icons';
import { Fold } from '../../ui/Fold';
import { Prose } from '../../ui/Prose';
import { isPhone } from '../../utils/device/platform';
import { GERMAN } from '../../utils/text/translator';
import { ReadAloud } from '../language/ReadAloud';
import { useWording } from '../state/useWording';

const ICONS = {
  independent: leafOutline,
  noAdvice: chatbubbleEllipsesOutline,
  liability: alertCircleOutline,
  privacy: lockClosedOutline,
};

/** The four notices in a line each, with their details on tap or, for reading again, already `open`. */
export function Disclaimer({ open }: { open?: boolean }) {
  const { t, language } = useWording();
  const stored = t(isPhone ? 'disclaimer.storedOnPhone' : 'disclaimer.storedInBrowser');
  const notices = Object.entries(ICONS).map(([id, icon]) => ({
    id,
    icon,
    heading: id === 'privacy' ? stored : t(`disclaimer.${id}.heading`),
    text: [id === 'privacy' && !isPhone ? t('disclaimer.browserRisks') : '', t(`disclaimer.${id}.text`)].join('\n'),
  }));
  return (
    <div className="stack tight">
      <div className="plain-folds">
        {notices.map(({ id, icon, heading, text }) => (
          <Fold key={id} id={id} icon={icon} title={heading} openAtFirst={open}>
            <Prose text={text} />
          </Fold>
        ))}
      </div>
      {language !== GERMAN && <p className="muted small">{t('disclaimer.machine.text')}</p>}
      <ReadAloud text={() => notices.map(({ heading, text }) => `${heading}\n${text}`).join('\n')} />
    </div>
  );
}
