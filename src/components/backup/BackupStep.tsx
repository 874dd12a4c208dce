import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { paths } from '../navigation';
import { SubPage } from '../shell/SubPage';
import { useWording } from '../state/useWording';

interface Props {
  title: string;
  /** Names the step. */
  subject: string;
  action: string;
  onAction: () => void;
  isBusy?: boolean;
  /** Why the action failed. */
  failure?: string;
  parent?: string;
  onBack?: () => void;
  children: ReactNode;
}

/** One screen of making or opening a backup file, with its one action. */
export function BackupStep({ action, onAction, isBusy, failure, parent = paths.backup, ...page }: Props) {
  const { t } = useWording();
  const actions = (
    <Button look="primary" busy={isBusy} onClick={onAction}>
      {isBusy ? t('backup.working') : action}
    </Button>
  );
  const alarm = failure && <Notice tone="error">{failure}</Notice>;
  return <SubPage {...page} {...{ parent, actions, alarm }} />;
}
