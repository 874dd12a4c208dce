import { APPLICANT } from '../../../../interfaces/condition';
import type { DraftEditor } from '../../../../interfaces/migration';
import { addTicks, copyTick, copyTicks, dropTicks, replies, retire } from './ticks';

const CARD_BY_MARK: Record<string, string> = { g: 'cardG', ag: 'cardAG', neither: 'cardOther' };

function jobcenterNeeds(draft: DraftEditor): void {
  copyTicks(draft, 'lifeSituation', 'needs', {
    pregnant: 'pregnant',
    disability: 'disability',
    costlyDiet: 'costlyDiet',
    specialNeed: 'specialNeed',
  });
  copyTicks(draft, 'claimsOnOthers', 'needs', { injury: 'injury' });
  dropTicks(draft, 'claimsOnOthers', ['injury']);
  copyTick(draft, 'lifeSituation', 'institution', 'livesInInstitution');
  // One tick stood for guardian and proxy alike, and the paper has one box for both.
  for (const [person, reply] of replies(draft, 'lifeSituation')) {
    const ticks = draft.values('lifeSituation', person).filter((tick) => tick === 'guardian');
    addTicks(draft, 'representation', person, reply, ticks, ['guardian', 'proxy']);
  }
  retire(draft, 'lifeSituation', 'needs');
  draft.rename('disabilitySupport', 'disabilityPapers', { markG: 'cardG' });
}

function sozialamtNeeds(draft: DraftEditor): void {
  copyTicks(draft, 'sozHealth', 'needs', {
    pregnant: 'pregnant',
    disabilityCard: 'disability',
    disabilityApplied: 'disability',
    workParticipation: 'disability',
    careNeeds: 'careNeeds',
    diet: 'costlyDiet',
  });
  copyTicks(draft, 'sozHealth', 'disabilityPapers', {
    disabilityApplied: 'cardApplied',
    workParticipation: 'participation',
  });
  for (const [person, reply] of replies(draft, 'sozHealth')) {
    const hasCard = draft.values('sozHealth', person).includes('disabilityCard');
    const card = CARD_BY_MARK[draft.value('sozDisabilityMark', person) ?? ''];
    // A card whose mark is still open leaves the question open.
    if (hasCard ? !card : reply.shownOptions?.includes('disabilityCard') === false) continue;
    addTicks(draft, 'disabilityPapers', person, reply, hasCard && card ? [card] : [], Object.values(CARD_BY_MARK));
  }
  copyTick(draft, 'sozHealth', 'institution', 'livesInInstitution');
  copyTicks(draft, 'sozStatus', 'representation', { guardian: 'guardian', youthOffice: 'youthOffice' });
  dropTicks(draft, 'sozStatus', ['guardian', 'youthOffice']);
  retire(draft, 'sozHealth', 'needs');
  retire(draft, 'sozDisabilityMark', 'disabilityPapers');
}

function kinderzuschlagNeeds(draft: DraftEditor): void {
  const reasons = {
    singleParent: 'singleParent',
    pregnant: 'pregnant',
    disability: 'disability',
    diet: 'costlyDiet',
    other: 'specialNeed',
  };
  copyTicks(draft, 'extraNeedReasons', 'needs', reasons);
  const picked = draft.get('extraNeedsOf');
  for (const person of picked ? (picked.shownOptions ?? [APPLICANT, ...draft.values('people')]) : []) {
    if (draft.values('extraNeedsOf').includes(person)) continue;
    draft.set('needs', person, { ...picked, value: 'none', shownOptions: Object.values(reasons) });
  }
  retire(draft, 'extraNeedsOf', 'needs');
  retire(draft, 'extraNeedReasons', 'needs');
  copyTick(draft, 'supplementSituation', 'institution', 'livesInInstitution');
  dropTicks(draft, 'supplementSituation', ['institution']);
}

function insurance(draft: DraftEditor): void {
  const applicantsFund = draft.get('healthFundName', APPLICANT);
  const applicantIsStatutory = draft.value('healthCoverKind', APPLICANT) === 'statutory';
  for (const [person, reply] of replies(draft, 'healthCoverKind')) {
    if (reply.value === 'withApplicant') {
      // The option was offered only beside a statutory applicant; otherwise it was already void.
      draft.set('healthCoverKind', person, applicantIsStatutory ? { ...reply, value: 'statutory' } : undefined);
      draft.set('healthFundName', person, applicantIsStatutory ? applicantsFund : undefined);
    } else if (reply.value === 'lapsed' || reply.value === 'uninsured') {
      draft.set('healthCoverKind', person, { ...reply, value: 'uninsured' });
      draft.set('lastInsuredStatutory', person, { ...reply, value: reply.value === 'lapsed' ? 'yes' : 'no' });
      draft.set('wantedHealthFund', person, draft.take('healthFundName', person));
    }
  }
  for (const [person, reply] of replies(draft, 'sozHealthCoverKind')) {
    if (reply.value !== 'compulsory' && reply.value !== 'family') continue;
    draft.set('insuredViaFamily', person, { ...reply, value: reply.value === 'family' ? 'yes' : 'no' });
  }
  draft.rename('sozHealthCoverKind', 'healthCoverKind', { compulsory: 'statutory', family: 'statutory' });
}

export function migrateHealth(draft: DraftEditor): void {
  jobcenterNeeds(draft);
  sozialamtNeeds(draft);
  kinderzuschlagNeeds(draft);
  insurance(draft);
}
