import { businessOutline, openOutline } from 'ionicons/icons';
import { useState } from 'react';
import type { Office } from '../../interfaces/delivery';
import { offices } from '../../storage/printWords';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { German } from '../../ui/German';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Select } from '../../ui/Select';
import { TextInput } from '../../ui/TextInput';
import { finderWithPostcode, readAddress } from '../../utils/handIn/delivery';
import type { Contents } from '../../utils/papers/printJob';
import { openLink } from '../links/leaveTheApp';
import { confirm } from '../shell/dialogs';
import { SubPage } from '../shell/SubPage';
import { useWording } from '../state/useWording';

export interface Addressing {
  lines: string[] | undefined;
  save: (lines: string[]) => void;
}

export function AddressRow({ office, lines, onClick }: { office: Office; lines?: string[]; onClick: () => void }) {
  const { t } = useWording();
  const [name = office.name, ...rest] = lines ?? [];
  return (
    <List>
      <Row icon={businessOutline} title={<German>{name}</German>} onClick={onClick}>
        <span className="ink small">{lines ? <German>{rest.join(', ')}</German> : t('officeAddress.add')}</span>
      </Row>
    </List>
  );
}

function Finder({ contents: { delivery, interview } }: { contents: Contents }) {
  const { t } = useWording();
  const { finder } = delivery.office;
  if (!finder) return null;
  const withPostcode = finderWithPostcode(delivery.office, interview, offices);
  const link = (url: string, key: string) => (
    <Button look="quiet" icon={openOutline} onClick={() => void openLink(url)}>
      {t(key)}
    </Button>
  );
  return (
    <div className="stack tight">
      {link(finder.url, 'officeAddress.find')}
      {withPostcode && link(withPostcode, 'officeAddress.findByPostcode')}
      <p className="muted small">{t(withPostcode ? 'officeAddress.postcodeLeaves' : 'officeAddress.orCall')}</p>
    </div>
  );
}

interface Props {
  contents: Contents;
  address: Addressing;
  onBack: () => void;
}

export function EditAddress({ contents, address, onBack }: Props) {
  const { t } = useWording();
  const { areas, name } = contents.delivery.office;
  const before = address.lines?.join('\n') ?? '';
  const [text, setText] = useState(before);
  const [areaName, setAreaName] = useState('');
  const [isRefused, setRefused] = useState(false);
  const { lines, problem } = readAddress(text);
  const isAreaUnknown = areas?.some((area) => area.name === areaName && !area.address);

  function pickArea(picked: string): void {
    setAreaName(picked);
    setText(areas?.find((area) => area.name === picked)?.address?.join('\n') ?? before);
  }

  function save(): void {
    setRefused(problem !== undefined);
    if (problem) return;
    if (text !== before) address.save(lines);
    onBack();
  }

  async function leave(): Promise<void> {
    if (!problem) {
      save();
      return;
    }
    const message = t(`officeAddress.${problem}`);
    if (await confirm({ title: t('input.notSaved'), message, ok: t('common.continue') })) onBack();
  }

  const action = (
    <Button look="primary" onClick={save}>
      {t('common.save')}
    </Button>
  );
  return (
    <SubPage
      subject="address"
      title={t('officeAddress.title')}
      lead={name}
      onBack={() => void leave()}
      actions={action}
    >
      <p>{t('officeAddress.letterWins')}</p>
      {areas && (
        <Field
          label={t('officeAddress.area')}
          notes={isAreaUnknown && <p className="hint">{t('officeAddress.areaUnknown')}</p>}
        >
          {(control) => (
            <Select
              {...control}
              value={areaName}
              options={['', ...areas.map((area) => area.name)].map((one) => ({ value: one, label: one, lang: 'de' }))}
              onPick={pickArea}
            />
          )}
        </Field>
      )}
      <Field label={t('officeAddress.label')} error={isRefused && problem ? t(`officeAddress.${problem}`) : undefined}>
        {(control) => <TextInput {...control} multiline dir="ltr" lang="de" value={text} onText={setText} />}
      </Field>
      <Finder contents={contents} />
    </SubPage>
  );
}
