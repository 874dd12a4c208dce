import Big from 'big.js';
import type { Calculation, Family, Member, Rates } from '../../interfaces/estimate';
import { calculation, sum } from './money';

export const kindergeldFor = ({ getsKindergeld }: Member, rates: Rates): Big =>
  new Big(getsKindergeld ? rates('kindergeld') : 0);

export const kindergeld = ({ members }: Family, rates: Rates): Calculation =>
  calculation(sum(members.map((member) => kindergeldFor(member, rates))), [
    ['kindergeld_per_child', rates('kindergeld'), '§ 66 EStG'],
  ]);
