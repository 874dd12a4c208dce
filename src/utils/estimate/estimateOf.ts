import type { Estimate, EstimatedBenefit, BenefitRoute, ShownRoute } from '../../interfaces/estimate';
import type { EstimateFile } from '../../interfaces/estimateFile';
import type { Interview } from '../../interfaces/interview';
import { holds } from '../form/conditions';
import { outcomesOf } from '../form/outcomes';
import { selectMissing } from '../form/selectors';
import { familyOf } from './familyOf';
import { freeAssets, isEnoughToLiveOn, withIncomeTimes } from './hints';
import { childrenOf } from './needs';
import { ratesOf } from './rates';
import { routesOf } from './routes';

/** A limit is near if this much more or less income would cross it. */
const NEAR = 0.15;
const SHOWN_IN_STEPS_OF = 10;
export const LOWEST_RENT_LEVEL = 1;

/** They are paid on either route. */
export const isOnEveryRoute = (benefit: EstimatedBenefit): boolean =>
  benefit === 'kindergeld' || benefit === 'unterhaltsvorschuss';

const rounded = (amount: number) => amount && Math.max(1, Math.round(amount / SHOWN_IN_STEPS_OF)) * SHOWN_IN_STEPS_OF;

const amountIn = (routes: BenefitRoute[], routeId: string, benefit: EstimatedBenefit) =>
  routes.find(({ id }) => id === routeId)?.parts.find((part) => part.benefit === benefit)?.amount ?? 0;

const remarks = (interview: Interview, all: EstimateFile['notes']) =>
  all.filter(({ showIf }) => holds(interview, interview.root, showIf)).map(({ id }) => id);

/** Why no number is given. A reason that is known already spares the user the missing answers. */
function reasonsAgainst(interview: Interview, file: EstimateFile): string[] {
  const reasons = remarks(interview, file.outOfReach);
  return reasons.length === 0 && selectMissing(interview).length > 0 ? ['missing'] : reasons;
}

export function estimateOf(interview: Interview, file: EstimateFile, rentLevel = LOWEST_RENT_LEVEL): Estimate {
  const reasons = reasonsAgainst(interview, file);
  if (reasons.length > 0) return { reasons, notCounted: [], notes: [], routes: [] };

  const rates = ratesOf(interview.template.amounts);
  const given = familyOf(interview, file);
  // Without housing costs, the second route is still there for the Kinderzuschlag.
  const family = { ...given, rentLevel: given.rent > 0 || childrenOf(given).length > 0 ? rentLevel : undefined };
  const is = (name: keyof EstimateFile['household']) => holds(interview, interview.root, file.household[name]);
  const situation = { isRetired: is('isRetired'), mayGetAdvance: is('mayGetAdvance') };
  const nearby = [1 - NEAR, 1 + NEAR].map((factor) => routesOf(withIncomeTimes(family, factor), situation, rates));

  const routes = routesOf(family, situation, rates).map((route): ShownRoute => {
    const parts = route.parts
      .map((part) => ({
        ...part,
        rounded: rounded(part.amount),
        isNearLimit: nearby.some((other) => amountIn(other, route.id, part.benefit) > 0 !== part.amount > 0),
        freeAssets: freeAssets(part.benefit, family, rates),
      }))
      .filter(({ benefit, amount, isNearLimit }) =>
        benefit === 'wohngeld' ? family.rent > 0 : amount > 0 || isNearLimit || !isOnEveryRoute(benefit),
      );
    return {
      id: route.id,
      parts,
      total: parts.reduce((all, part) => all + part.rounded, 0),
      isDoubtful: amountIn([route], 'wohngeld', 'wohngeld') > 0 && !isEnoughToLiveOn(family, route, rates),
    };
  });
  const notCounted = remarks(interview, file.notCounted);
  if (family.members.some(({ earlyPregnant }) => earlyPregnant)) notCounted.push('pregnancy');
  return { reasons, notCounted, notes: remarks(interview, file.notes), routes };
}

/** The one that brings more. Of two alike, the one whose limit is near; else Wohngeld, which the law puts first. */
export function betterRoute({ routes }: Estimate): ShownRoute | undefined {
  const isNear = ({ parts }: ShownRoute) => Number(parts.some((part) => part.isNearLimit));
  return [...routes].reverse().sort((a, b) => b.total - a.total || isNear(b) - isNear(a))[0];
}

/** Where the answers point. A benefit that was worked out must be on the chosen route, with an amount or near one. */
export function pointersOf(interview: Interview, { routes }: Estimate, chosen: ShownRoute | undefined) {
  const worked = new Set<string>(routes.flatMap(({ parts }) => parts.map(({ benefit }) => benefit)));
  if (routes.length > 0) worked.add('unterhaltsvorschuss');
  return outcomesOf(interview).filter(
    ({ id }) =>
      !worked.has(id) || chosen?.parts.some((part) => part.benefit === id && (part.amount > 0 || part.isNearLimit)),
  );
}
