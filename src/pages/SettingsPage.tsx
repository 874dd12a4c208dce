import { archiveOutline, informationCircleOutline } from 'ionicons/icons';
import { confirm, saved, toast } from '../components/shell/dialogs';
import { LanguagePicker } from '../components/language/LanguagePicker';
import { paths, useNavigation } from '../components/navigation';
import { SubPage } from '../components/shell/SubPage';
import { useSettings } from '../components/state/useUserState';
import { useWording } from '../components/state/useWording';
import { TEXT_SIZES, type Settings } from '../interfaces/settings';
import { deleteAllData, userData } from '../storage/appData';
import { catalog } from '../storage/bundledContent';
import { Block } from '../ui/Block';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { List } from '../ui/List';
import { Row } from '../ui/Row';
import { Select } from '../ui/Select';
import { Toggle } from '../ui/Toggle';
import { isPhone } from '../utils/device/platform';
import { LANGUAGES } from '../utils/text/languages';
import { GERMAN } from '../utils/text/translator';
import { TRANSLATION_TARGETS } from '../utils/text/webTranslator';

const targets = Object.entries(TRANSLATION_TARGETS).map(([value, name]) => ({
  value,
  label: `${name} (${value})`,
  lang: value,
}));
const spokenLanguages = LANGUAGES.map(({ code, name, locale }) => ({ value: locale, label: name, lang: code }));

const change = (patch: Partial<Settings>) => void saved(userData.updateSettings(patch));

export function SettingsPage() {
  const { t, language } = useWording();
  const navigation = useNavigation();
  const settings = useSettings();
  const sizes = TEXT_SIZES.map((percent) => ({ value: String(percent), label: t('common.percent', { percent }) }));

  async function deleteAll(): Promise<void> {
    const sure =
      (await confirm({
        title: t('settings.deleteAll'),
        message: t('settings.deleteFirst'),
        ok: t('common.continue'),
      })) &&
      (await confirm({
        title: t('settings.deleteSecondTitle'),
        message: t('settings.deleteSecond'),
        ok: t('drafts.delete'),
      }));
    if (sure) await deleteAllData().catch(() => toast(t('settings.deleteFailed')));
  }

  return (
    <SubPage title={t('settings.title')}>
      <Field label={t('settings.language')} help={language !== GERMAN && t('disclaimer.machine.text')}>
        {(control) => <LanguagePicker control={control} />}
      </Field>
      <Field label={t('settings.textSize')}>
        {(control) => (
          <Select
            {...control}
            value={String(settings.textSize)}
            options={sizes}
            onPick={(size) => change({ textSize: Number(size) })}
          />
        )}
      </Field>
      <Toggle checked={settings.reduceMotion} onCheck={(reduceMotion) => change({ reduceMotion })}>
        {t('settings.reduceMotion')}
      </Toggle>
      <Block title={t('settings.outside')}>
        <p className="muted small">{t('settings.outsideNote')}</p>
        <Field label={t('settings.translateTarget')}>
          {(control) => (
            <Select
              {...control}
              value={settings.translateTarget}
              options={targets}
              onPick={(translateTarget) => change({ translateTarget })}
            />
          )}
        </Field>
        <Toggle checked={settings.voiceEnabled} onCheck={(voiceEnabled) => change({ voiceEnabled })}>
          {t('settings.voice')}
        </Toggle>
        {!isPhone && <p className="muted small">{t('settings.voiceOnPhones')}</p>}
        {isPhone && settings.voiceEnabled && (
          <Field label={t('settings.dictationLanguage')}>
            {(control) => (
              <Select
                {...control}
                value={settings.dictationLanguage}
                options={spokenLanguages}
                onPick={(dictationLanguage) => change({ dictationLanguage })}
              />
            )}
          </Field>
        )}
      </Block>
      <Block title={t('settings.data')}>
        <List>
          <Row title={t('backupEntry.title')} icon={archiveOutline} onClick={() => navigation.open(paths.backup)} />

          <Row
            title={t('settings.disclaimer')}
            icon={informationCircleOutline}
            onClick={() => navigation.open(paths.disclaimer)}
          />
        </List>
      </Block>
      <Button look="danger" onClick={() => void deleteAll()}>
        {t('settings.deleteAll')}
      </Button>
      <p className="muted small">
        {t('settings.appVersion')} <bdi>{__APP_VERSION__}</bdi>
        <br />
        {t('settings.contentVersion')} <bdi>{catalog.version}</bdi>
      </p>
    </SubPage>
  );
}
