import type { ReactNode } from 'react';
import { Page, type PageProps } from '../../ui/Page';
import { DamageNotice } from './DamageNotice';
import { paths, useNavigation } from '../navigation';
import { useHardwareBack } from '../../ui/stack/useHardwareBack';
import { useWording } from '../state/useWording';
import { UpdateNotice } from './UpdateNotice';

interface Props extends Omit<PageProps, 'back'> {
  title: ReactNode;
  /** Stands under the title, such as the name of the draft. */
  lead?: string;
  /** Where Back leads if no page of the app lies beneath this one. */
  parent?: string;
  /** Replaces the usual way back. */
  onBack?: () => void;
}

/** Any page but Home and the questions: a Back button, a heading, and the phone's Back. */
export function SubPage({ title, lead, parent = paths.home, onBack, children, ...rest }: Props) {
  const { t } = useWording();
  const navigation = useNavigation();
  const goBack = onBack ?? (() => navigation.back(parent));
  useHardwareBack(goBack, { swipe: !onBack });
  return (
    <Page {...rest} back={{ label: t('common.back'), onBack: goBack }}>
      <div>
        <h1 tabIndex={-1}>{title}</h1>
        {lead && (
          <p className="muted">
            <bdi>{lead}</bdi>
          </p>
        )}
      </div>
      <DamageNotice />
      <UpdateNotice />
      {children}
    </Page>
  );
}
