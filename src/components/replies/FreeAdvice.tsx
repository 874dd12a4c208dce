import { Block } from '../../ui/Block';
import { FreeAdviceLinks } from '../links/FreeAdviceLinks';
import { usePacks, useWording } from '../state/useWording';

export function FreeAdvice() {
  const { t } = useWording();
  return (
    usePacks('info') && (
      <Block title={t('replies.advice')}>
        <FreeAdviceLinks />
      </Block>
    )
  );
}
