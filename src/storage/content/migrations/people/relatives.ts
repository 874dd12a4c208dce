import { APPLICANT } from '../../../../interfaces/condition';
import type { DraftEditor, Migration } from '../../../../interfaces/migration';
import { relationOfAbsent, relationOfSpouse } from './relations';

const ON_PAPER = { value: '', waiver: 'onPaper' } as const;
const ADDRESS_LINES = ['otherHomeAddress', 'lastKnownAddress', 'sozRelativeAddress', 'sozExAddress'];
const ADDRESS_PARTS = ['otherHomeStreet', 'otherHomeHouseNumber', 'otherHomePostcode', 'otherHomeCity'];
/** Boxes put the parts together again in just this way. Any other line stays whole, as the street. */
const ADDRESS = /^(.+?) (\d[^ ,]{0,9}), (\d[\d-]{0,9}) (\S.*)$/;

const MERGED: Record<string, string> = {
  absentCountry: 'otherHomeCountry',
  otherParentIs: 'absentParent',
  sozExFirstName: 'firstName',
  sozExLastName: 'lastName',
  sozExBirthDate: 'birthDate',
  sozExSupportAmount: 'spousalMaintenancePaid',
  sozChildSupportAmount: 'childMaintenanceAgreed',
};

function joinList(
  draft: DraftEditor,
  list: string,
  relationOf?: (entryId: string, owner: string) => string | undefined,
): void {
  for (const owner of draft.holders(list)) {
    const entries = draft.values(list, owner);
    for (const entryId of entries) if (relationOf) draft.set('relation', entryId, relationOf(entryId, owner));
    if (relationOf)
      draft.assume(
        ['relation'],
        entries.filter((id) => draft.value('relation', id) === 'other'),
      );
    draft.take(list, owner);
    draft.add('relatives', '', ...entries);
  }
  draft.rename(list, 'relatives');
}

/** Adds a spouse whose boxes the user will fill in by hand. */
function addSpouseOnPaper(draft: DraftEditor, person: string, relation: string): string {
  const spouse = `spouseOf${person}`;
  draft.add('relatives', '', spouse);
  draft.set('relation', spouse, relation);
  for (const id of ['firstName', 'lastName']) draft.set(id, spouse, ON_PAPER);
  return spouse;
}

/** Maintenance from a marriage is now said of the spouse who pays it. */
function migrateFormerSpouses(draft: DraftEditor): void {
  for (const person of draft.holders('formerSpouse')) {
    if (draft.value('formerSpouse', person) === 'onPaper') {
      const isOwn = person === APPLICANT || draft.value('relation', person) === 'partner';
      const spouse = addSpouseOnPaper(draft, person, isOwn ? relationOfSpouse(draft, person, false) : 'other');
      draft.set('whereabouts', spouse, 'known');
      for (const id of [...ADDRESS_PARTS, 'otherHomeCountry']) draft.set(id, spouse, ON_PAPER);
      draft.set('formerSpouse', person, spouse);
    }
    for (const id of ['spousalMaintenance', 'spousalMaintenancePaid', 'spousalMaintenanceAgreed']) {
      const reply = draft.take(id, person);
      if (reply) draft.set(id, draft.value('formerSpouse', person) ?? person, reply);
    }
  }
  for (const spouse of draft.holders('sozExSupportKind')) {
    const reply = draft.get('sozExSupportKind', spouse);
    if (reply) draft.set('sozExSupportKind', spouse, { ...reply, shownOptions: ['monthly', 'other'] });
  }
  draft.rename('sozExSupportKind', 'spousalMaintenance', { monthly: 'money', other: 'inKind', no: 'none' });
}

/** Format 1 left Anlage 1 out for the widowed. A draft that had got that far keeps going, with the boxes left for handwriting. */
function addLateSpouses(draft: DraftEditor): void {
  const isPastRelatives = ['highEarners', 'relatives'].some((id) => draft.holders(id).length > 0);
  if (!['grundsicherung', 'lebensunterhalt'].includes(draft.templateId) || !isPastRelatives) return;
  const partners = draft.values('people').filter((person) => draft.value('relation', person) === 'partner');
  for (const person of [APPLICANT, ...partners]) {
    if (draft.value('maritalStatus', person) !== 'widowed' || draft.values('sozMarriages', person).length > 0) continue;
    addSpouseOnPaper(draft, person, relationOfSpouse(draft, person, false));
  }
}

function migrateAddresses(draft: DraftEditor): void {
  for (const parent of draft.holders('parentDeceased')) {
    const hasAddress = ['lastKnownAddress', 'otherHomeCountry'].some((id) => draft.get(id, parent));
    const isDead = draft.take('parentDeceased', parent)?.value === 'yes';
    draft.set('whereabouts', parent, isDead ? 'deceased' : hasAddress ? 'known' : 'noAddress');
  }
  for (const line of ADDRESS_LINES) {
    for (const entryId of draft.holders(line)) {
      const reply = draft.get(line, entryId);
      const [, street, ...rest] = ADDRESS.exec(reply?.value ?? '') ?? [];
      if (!street) continue;
      draft.set(line, entryId, { ...reply, value: street });
      rest.forEach((value, index) => draft.set(ADDRESS_PARTS[index + 1] ?? line, entryId, { ...reply, value }));
    }
    draft.rename(line, 'otherHomeStreet');
  }
}

/** Six lists of people who live elsewhere become one. */
export const migrateRelatives: Migration = (draft) => {
  for (const relative of draft.holders('sozRelativeKind')) {
    const kind = draft.value('sozRelativeKind', relative);
    if (kind !== 'child') draft.set('gender', relative, kind === 'father' ? 'male' : 'female');
  }
  draft.rename('sozRelativeKind', 'relation', { mother: 'parent', father: 'parent' });
  for (const child of draft.values('visitingChildren')) draft.set('childVisits', child, 'yes');

  joinList(draft, 'familyElsewhere');
  joinList(draft, 'sozRelatives');
  addLateSpouses(draft);
  joinList(draft, 'sozMarriages', (spouse, person) =>
    relationOfSpouse(draft, person, draft.values('sozMarriages', person)[0] === spouse),
  );
  joinList(draft, 'absentPeople', (entryId) => relationOfAbsent(draft, entryId));
  joinList(draft, 'otherParents', () => 'otherParent');
  joinList(draft, 'visitingChildren', () => 'other');

  migrateAddresses(draft);
  for (const [from, to] of Object.entries(MERGED)) draft.rename(from, to);
  migrateFormerSpouses(draft);
  draft.rename('sozPaternity', 'paternity', { no: 'open' });
  // The other parent of the applicant's own child is the applicant, so a pick left from another relation has no place.
  for (const child of draft.holders('remainingParent')) {
    if (draft.value('relation', child) === 'child') draft.take('remainingParent', child);
  }
};
