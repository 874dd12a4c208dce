import { APPLICANT } from '../../../../interfaces/condition';
import type { DraftEditor } from '../../../../interfaces/migration';
import { dayOfMonth } from '../../../../utils/dates/months';
import { addTicks, copyTick, copyTicks, dropTicks, replies, retire } from './ticks';

const SUPPORT_DETAILS = [
  'supportKinds',
  'supportFrom',
  'supportUntil',
  'supportOfficeName',
  'supportOfficeStreet',
  'supportOfficeHouseNumber',
  'supportOfficePostcode',
  'supportOfficeCity',
];

function education(draft: DraftEditor): void {
  copyTick(draft, 'sozStatus', 'training', 'attendsEducation');
  dropTicks(draft, 'sozStatus', ['training']);
  copyTick(draft, 'supplementSituation', 'inEducation', 'attendsEducation');
  copyTick(draft, 'supplementSituation', 'vocationalSchool', 'attendsVocationalSchool');
  copyTick(draft, 'supplementSituation', 'boarding', 'lodgesForTraining');
  dropTicks(draft, 'supplementSituation', ['inEducation', 'vocationalSchool', 'boarding']);
}

function jobcenterSupport(draft: DraftEditor): void {
  for (const [person, reply] of replies(draft, 'hadSupport')) {
    if (reply.value !== 'withApplicant') continue;
    const isOffered = draft.value('hadSupport', APPLICANT) === 'yes';
    for (const id of SUPPORT_DETAILS) draft.set(id, person, isOffered ? draft.get(id, APPLICANT) : undefined);
  }
  copyTicks(draft, 'supportKinds', 'jobcenterBenefits', {
    buergergeld: 'buergergeld',
    grundsicherungsgeld: 'grundsicherungsgeld',
  });
  for (const [person, reply] of replies(draft, 'hadSupport')) {
    const kinds = reply.value === 'no' ? [] : draft.values('supportKinds', person);
    if (reply.value !== 'no' && kinds.length === 0) continue;
    const offices = kinds.map((kind) => (kind === 'sozialhilfe' ? 'socialOffice' : 'jobcenter'));
    addTicks(draft, 'earlierSupport', person, reply, offices, ['jobcenter', 'socialOffice']);
  }
  for (const person of draft.holders('jobcenterBenefits')) {
    if (draft.values('jobcenterBenefits', person).length === 0) draft.take('jobcenterBenefits', person);
  }
  retire(draft, 'hadSupport', 'earlierSupport');
  retire(draft, 'supportKinds', 'earlierSupport');
}

function sozialamtSupport(draft: DraftEditor): void {
  // Benefits are paid by the month, so the last month paid gives the last day.
  for (const [person, reply] of replies(draft, 'sozEarlierUntil')) {
    draft.set('supportUntil', person, { ...reply, value: dayOfMonth(reply.value, 'last') });
  }
  const threeYearsAgo = draft.day.replace(/^\d{4}/, (year) => String(Number(year) - 3));
  copyTicks(draft, 'sozStatus', 'earlierSupport', { jobcenterApplied: 'jobcenter', agencyCustomer: 'agency' });
  for (const [person, reply] of replies(draft, 'sozStatus')) {
    const hadAid = draft.values('sozStatus', person).includes('earlierBenefits');
    if (!hadAid && reply.shownOptions?.includes('earlierBenefits') === false) continue;
    const tick =
      (draft.value('supportUntil', person) ?? draft.day) > threeYearsAgo ? 'socialOffice' : 'socialOfficeLongAgo';
    addTicks(draft, 'earlierSupport', person, reply, hadAid ? [tick] : [], ['socialOffice', 'socialOfficeLongAgo']);
  }
  dropTicks(draft, 'sozStatus', ['earlierBenefits', 'jobcenterApplied', 'agencyCustomer']);
  retire(draft, 'sozEarlierUntil', 'supportUntil');
}

function stay(draft: DraftEditor): void {
  copyTicks(draft, 'sozStayFacts', 'stayLawsuits', { permitLawsuit: 'permit', asylumLawsuit: 'asylum' });
  copyTick(draft, 'sozStayFacts', 'earlierStays', 'livedHereBefore');
  dropTicks(draft, 'sozStayFacts', ['permitLawsuit', 'asylumLawsuit', 'earlierStays']);
}

function changes(draft: DraftEditor): void {
  for (const change of draft.values('unreportedChanges')) {
    draft.set('changeOf', change, draft.take('renewalPerson', change));
    draft.set('changedOn', change, draft.take('renewalChangedOn', change));
  }
}

export function migrateHistory(draft: DraftEditor): void {
  education(draft);
  jobcenterSupport(draft);
  sozialamtSupport(draft);
  stay(draft);
  changes(draft);
}
