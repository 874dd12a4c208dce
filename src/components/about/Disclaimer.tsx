import { Block } from '../../ui/Block';
import { Prose } from '../../ui/Prose';
import { isPhone } from '../../utils/device/platform';
import { GERMAN } from '../../utils/text/translator';
import { ReadAloud } from '../language/ReadAloud';
import { useWording } from '../state/useWording';

export function Disclaimer() {
  const { t, language } = useWording();
  const parts = ['independent', 'noAdvice', 'liability', 'privacy', ...(language === GERMAN ? [] : ['machine'])].map(
    (id) => ({
      heading: t(`disclaimer.${id}.heading`),
      text: [
        id === 'privacy' ? t(isPhone ? 'disclaimer.storedOnPhone' : 'disclaimer.storedInBrowser') : '',
        t(`disclaimer.${id}.text`),
      ].join('\n'),
    }),
  );
  return (
    // Focusable, so that a keyboard can scroll a page that has no control.
    <article className="stack" tabIndex={0} aria-label={t('disclaimer.title')}>
      <ReadAloud text={() => parts.map(({ heading, text }) => `${heading}\n${text}`).join('\n')} />
      {parts.map(({ heading, text }) => (
        <Block key={heading} title={heading}>
          <Prose text={text} />
        </Block>
      ))}
    </article>
  );
}
