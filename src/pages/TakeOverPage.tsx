import { OpenDraft } from '../components/drafts/OpenDraft';
import { MissingPage } from '../components/shell/MissingPage';
import { useRouteParam } from '../components/navigation';
import { OfferReview } from '../components/takeOver/OfferReview';
import { SourcePicker } from '../components/takeOver/SourcePicker';
import { catalogEntry, useTemplate } from '../components/state/useTemplate';

function Review({ templateId }: { templateId: string }) {
  const target = useTemplate(templateId);
  return <OpenDraft readOnly>{(source) => target && <OfferReview source={source} target={target} />}</OpenDraft>;
}

export function TakeOverPage() {
  const templateId = useRouteParam('templateId');
  const hasSource = useRouteParam('draftId') !== '';
  if (!catalogEntry(templateId)) return <MissingPage reason="form" />;
  return hasSource ? <Review templateId={templateId} /> : <SourcePicker templateId={templateId} />;
}
