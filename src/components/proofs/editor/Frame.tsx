import { closeOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { useWording } from '../../state/useWording';

export function Tool({
  icon,
  label,
  ...rest
}: {
  icon: string;
  label: string;
  disabled?: boolean;
  onClick: () => void;
}) {
  return (
    <Button look="quiet" {...rest}>
      <Icon icon={icon} />
      {label}
    </Button>
  );
}

/** The control that opened a view has gone with the one before, and the focus would be lost with it. */
const takeFocus = (heading: HTMLElement | null) => heading?.focus({ preventScroll: true });

interface Props {
  title: string;
  note: ReactNode;
  tools: ReactNode;
  action: { label: string; busy?: boolean; onClick: () => void };
  onClose: () => void;
  children: ReactNode;
}

/** What the editor's three views share: a line of advice, the picture, tools and one main action. */
export function Frame({ title, note, tools, action, onClose, children }: Props) {
  const { t } = useWording();
  return (
    <div className="editor">
      <header>
        <h2 tabIndex={-1} ref={takeFocus}>
          {title}
        </h2>
        <Button look="bare" icon={closeOutline} aria-label={t('common.close')} onClick={onClose} />
      </header>
      <div className="editor-note stack tight" role="status">
        {note}
      </div>
      {children}
      <div className="tools">{tools}</div>
      <div className="action-bar">
        <Button look="primary" busy={action.busy} onClick={action.onClick}>
          {action.label}
        </Button>
      </div>
    </div>
  );
}
