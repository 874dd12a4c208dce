import { sources } from '../../storage/bundledContent';
import { SourceList } from './SourceList';

export const FreeAdviceLinks = () => <SourceList sources={sources.filter((source) => source.freeAdvice)} />;
