import { closeOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import type { PageProps } from '../../ui/Page';
import { StepTabs } from '../../ui/StepTabs';
import { SubPage } from '../shell/SubPage';
import { useWording } from '../state/useWording';

export type StepName = 'check' | 'proofs' | 'sign' | 'send';

/** The steps that one handing-in has, and where the user stands. */
export interface HandInFlow {
  steps: StepName[];
  current: StepName;
  /** What is being handed in. */
  lead: string;
  go: (step: StepName) => void;
  /** Back from the first step. Without it, that leaves the page for `parent`. */
  onBack?: () => void;
  parent?: string;
  onClose: () => void;
}

/** Goes that many steps on or back. */
export function move({ steps, current, go }: HandInFlow, by: number): void {
  go(steps[steps.indexOf(current) + by] ?? current);
}

export function NextButton({ flow, look = 'primary' }: { flow: HandInFlow; look?: 'primary' | 'secondary' }) {
  const { t } = useWording();
  return (
    <Button look={look} onClick={() => move(flow, 1)}>
      {t('question.next')}
    </Button>
  );
}

interface Props extends Pick<PageProps, 'actions' | 'alarm'> {
  flow: HandInFlow;
  children: ReactNode;
}

export function StepPage({ flow, children, ...rest }: Props) {
  const { t } = useWording();
  const { steps, current, lead, parent } = flow;
  const index = steps.indexOf(current);
  const close = (
    <Button look="quiet" icon={closeOutline} onClick={flow.onClose}>
      {t('common.close')}
    </Button>
  );
  return (
    <SubPage
      {...{ lead, parent, ...rest }}
      title={t(`steps.${current}.title`)}
      subject={current}
      bar={close}
      onBack={index > 0 ? () => move(flow, -1) : flow.onBack}
    >
      <StepTabs
        label={t('handInScreen.title')}
        names={steps.map((step) => t(`steps.${step}.name`))}
        current={index}
        onPick={(picked) => move(flow, picked - index)}
      />
      {children}
    </SubPage>
  );
}
