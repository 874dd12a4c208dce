import { Block } from '../ui/Block';
import { Prose } from '../ui/Prose';
import { isPhone } from '../utils/device/platform';
import { GERMAN } from '../utils/text/translator';
import { ReadAloud } from './ReadAloud';
import { useWording } from './useWording';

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
    <>
      <ReadAloud text={() => parts.map(({ heading, text }) => `${heading}\n${text}`).join('\n')} />
      {parts.map(({ heading, text }) => (
        <Block key={heading} title={heading}>
          <Prose text={text} />
        </Block>
      ))}
    </>
  );
}
