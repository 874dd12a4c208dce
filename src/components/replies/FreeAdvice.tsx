import { sources } from '../../storage/bundledContent';
import { Block } from '../../ui/Block';
import { SourceList } from '../links/SourceList';
import { usePacks, useWording } from '../state/useWording';

export function FreeAdvice() {
  const { t } = useWording();
  return (
    usePacks('info') && (
      <Block title={t('replies.advice')}>
        <SourceList sources={sources.filter(({ freeAdvice }) => freeAdvice)} />
      </Block>
    )
  );
}
