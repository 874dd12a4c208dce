import type { DraftEditor, Migration } from '../../../../interfaces/migration';
import { NONE } from '../../../../interfaces/question';
import { copyTick, copyTicks, retire } from '../home/ticks';

const TITLES = ['settlement', 'humanitarian', 'otherPermit', 'visa'];

/** Two lists of children became one tick-all answer for each child. */
function migrateChildBenefitSoFar(draft: DraftEditor): void {
  const lists = { german: 'earlierClaimFor', foreign: 'foreignBenefitFor' };
  const children = new Set([...Object.values(lists), 'claimedChildren'].flatMap((list) => draft.values(list)));
  for (const child of children) {
    const asked = Object.entries(lists).filter(([, list]) => {
      const reply = draft.get(list);
      return reply && reply.shownOptions?.includes(child) !== false;
    });
    if (asked.length === 0) continue;
    const ticks = asked.filter(([, list]) => draft.values(list).includes(child)).map(([option]) => option);
    draft.set('childBenefitSoFar', child, {
      value: ticks.join() || NONE,
      shownOptions: asked.map(([option]) => option),
    });
  }
  for (const list of Object.values(lists)) retire(draft, list, 'childBenefitSoFar');
}

export const migrateTicks: Migration = (draft) => {
  copyTick(draft, 'sozStatus', 'resettler', 'isResettler');
  retire(draft, 'sozStatus', 'isResettler');
  copyTick(draft, 'sozStayFacts', 'sponsor', 'hasSponsor');
  retire(draft, 'sozStayFacts', 'hasSponsor');
  copyTick(draft, 'supplementSituation', 'foreignChildBenefit', 'getsForeignChildBenefit');
  copyTicks(draft, 'supplementSituation', 'childOwnFamily', {
    married: 'married',
    ownChild: 'ownChild',
    withPartner: 'withPartner',
  });
  retire(draft, 'supplementSituation', 'childOwnFamily');
  migrateChildBenefitSoFar(draft);
  // The birth date now says this.
  retire(draft, 'turns18Soon', 'childActivities');
  for (const person of draft.holders('residencePaper')) {
    const { value: paper = '', updatedAt } = draft.get('residencePaper', person) ?? {};
    const value = TITLES.includes(paper) ? 'yes' : paper.startsWith('fiction') ? 'fiction' : 'no';
    draft.set('hasResidencePermit', person, { value, updatedAt });
  }
};
