import { createOutline, mailOpenOutline, swapHorizontalOutline, walletOutline } from 'ionicons/icons';
import { Block } from '../../ui/Block';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { paths, useNavigation } from '../navigation';
import { useWording } from '../state/useWording';

const SHORTCUTS = [
  { title: 'received.title', icon: mailOpenOutline, path: paths.received },
  { title: 'replies.write', icon: createOutline, path: paths.write },
  { title: 'replies.changed', icon: swapHorizontalOutline, path: paths.changed },
  { title: 'replies.noMoney', icon: walletOutline, path: paths.noMoney },
];

export function LetterShortcuts() {
  const { t } = useWording();
  const { open } = useNavigation();
  return (
    <Block title={t('replies.homeTitle')}>
      <List>
        {SHORTCUTS.map(({ title, icon, path }) => (
          <Row key={path} title={t(title)} icon={icon} onClick={() => open(path)} />
        ))}
      </List>
    </Block>
  );
}
