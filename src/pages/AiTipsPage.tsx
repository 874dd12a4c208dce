import { copyOutline } from 'ionicons/icons';
import { copy } from '../components/shell/dialogs';
import { ReadAloud } from '../components/language/ReadAloud';
import { SubPage } from '../components/shell/SubPage';
import { usePacks, useWording } from '../components/state/useWording';
import { textsBelow } from '../storage/texts';
import { Block } from '../ui/Block';
import { Button } from '../ui/Button';
import { List } from '../ui/List';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';

export function AiTipsPage() {
  const { t, language } = useWording();
  if (!usePacks('info')) return null;
  const prompts = textsBelow(language, 'aiTips.prompts');
  return (
    <SubPage title={t('aiTipsPage.title')}>
      <ReadAloud text={() => [t('aiTips.intro'), t('aiTips.warning'), ...prompts, t('aiTips.check')].join('\n')} />
      <p>{t('aiTips.intro')}</p>
      <Notice tone="warning">
        <strong>{t('aiTips.warning')}</strong>
      </Notice>
      <Block title={t('aiTipsPage.examples')}>
        <List>
          {prompts.map((prompt) => (
            <Row key={prompt}>
              <p>{prompt}</p>
              <Button look="quiet" icon={copyOutline} onClick={() => copy(prompt)}>
                {t('common.copy')}
              </Button>
            </Row>
          ))}
        </List>
      </Block>
      <p>{t('aiTips.check')}</p>
      <Notice>{t('app.noAdvice')}</Notice>
    </SubPage>
  );
}
