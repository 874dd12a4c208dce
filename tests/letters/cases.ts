const toJobcenter = { letterOffice: 'jobcenter' };
const decision = { letterDate: '2026-12-21', decisionTitle: 'Ablehnungsbescheid' };
const itemisedRent = { rentKind: 'itemised', baseRent: '720.00', serviceCharges: '150.00', heatingCosts: '95.50' };

/**
 * Each letter as the family Yıldız writes it: its own answers, by entry, and what the office has to read in it.
 */
export const CASES = {
  'letter-objection': {
    answers: { '': { ...toJobcenter, ...decision, alsoAffected: 'emre,mia' } },
    says: [
      'Widerspruch gegen den Bescheid vom 21.12.2026',
      'Emre Yıldız, geboren am 23.09.1990',
      'Mia Yıldız, geboren am 11.04.2017',
      'Die Begründung reiche ich nach.',
      '92202//0048151',
    ],
  },
  'letter-tax-objection': {
    answers: {
      '': {
        letterOffice: 'familienkasse',
        childBenefitNumber: '962FK204817',
        letterDate: '2026-12-21',
        demandsRepayment: 'yes',
        ownGrounds: 'Mia wohnt bei mir.',
      },
    },
    says: [
      'Einspruch gegen den Bescheid vom 21.12.2026',
      'Aussetzung der Vollziehung',
      'Begründung: Mia wohnt bei mir.',
      '962FK204817',
    ],
  },
  'letter-review': {
    answers: {
      '': {
        letterOffice: 'wohngeldstelle',
        wohngeldNumber: 'WG 17/26',
        ...decision,
        alsoAffected: 'none',
        decisionError: 'Die Miete ist 685 Euro.',
      },
    },
    says: ['§ 44 SGB X', '21.12.2026', 'Die Miete ist 685 Euro.', 'WG 17/26'],
  },
  'letter-cover': {
    answers: {
      '': { ...toJobcenter, letterDate: '2026-12-28', requestedPapers: 'a,b' },
      a: { enclosureName: 'Kontoauszüge', enclosureFollows: 'no' },
      b: { enclosureName: 'Lohnabrechnung', enclosureFollows: 'yes', wantedBy: '2027-01-29' },
    },
    says: ['Ihr Schreiben vom 28.12.2026', 'anbei: – Kontoauszüge', 'Lohnabrechnung, bis zum 29.01.2027'],
  },
  'letter-more-time': {
    answers: { '': { ...toJobcenter, letterDate: '2026-12-28', wantedBy: '2027-01-29', delayReason: 'ill' } },
    says: ['Schreiben vom 28.12.2026 bis zum 29.01.2027', 'Ich bin krank'],
  },
  'letter-chaser': {
    answers: { '': { ...toJobcenter, waitingFor: 'objection', submittedOn: '2026-10-02', wantedBy: '2027-01-19' } },
    says: ['Erinnerung an meinen Widerspruch vom 02.10.2026', 'bis zum 19.01.2027'],
  },
  'letter-proxy': {
    answers: {
      '': {
        ...toJobcenter,
        proxyName: 'Ayşe Kaya',
        proxyAddress: 'Karl-Marx-Straße 5, 12043 Berlin',
        proxyScope: 'ask',
      },
    },
    says: ['bevollmächtige', 'Ayşe Kaya', 'Karl-Marx-Straße 5', 'Auskunft', 'widerrufe'],
  },
  'letter-provisional': {
    answers: { '': { ...toJobcenter, moneyStage: 'applied', submittedOn: '2026-12-14', moneyLeft: '0.00' } },
    says: ['§ 41a SGB II', 'am 14.12.2026', '0,00 €'],
  },
  'letter-advance': {
    answers: {
      '': {
        letterOffice: 'sozialamt',
        sozialamtNumber: { waiver: 'notOwned' },
        submittedOn: '2026-12-14',
        moneyLeft: '12.40',
      },
    },
    says: ['§ 42 SGB I', 'am 14.12.2026', 'Vorschuss', '12,40 €'],
  },
  'letter-loan': {
    answers: { '': { ...toJobcenter, thingsNeeded: 'Kühlschrank', sumAtStake: '229.00', hasSavingsForIt: 'no' } },
    says: ['Darlehen', 'Kühlschrank', '229,00 €', 'nicht aus Erspartem'],
  },
  'letter-furnishing': {
    answers: {
      '': {
        ...toJobcenter,
        furnishingFor: 'home,baby',
        babyDueOn: '2027-04-02',
        thingsNeeded: 'Bett, Kinderwagen',
        ownReason: 'Erste Wohnung',
      },
    },
    says: ['Erstausstattung', 'Schwangerschaft und Geburt', '02.04.2027', 'Bett, Kinderwagen', 'Erste Wohnung'],
  },
  'letter-backdated': {
    answers: {
      '': {
        letterOffice: 'wohngeldstelle',
        wohngeldNumber: { waiver: 'notOwned' },
        refusedBenefit: 'Grundsicherungsgeld',
        submittedOn: '2026-10-02',
        letterDate: '2026-12-21',
      },
    },
    says: ['§ 28 SGB X', 'beantrage ich Wohngeld', 'Antrag vom 02.10.2026', 'Bescheid vom 21.12.2026'],
  },
  'letter-move': {
    answers: {
      '': {
        ...toJobcenter,
        offerAddress: 'Erkstraße 3, 12043 Berlin',
        offerArea: '82.5',
        offerRent: '890.00',
        offerHeating: '120.00',
        offerFrom: '2027-03-01',
        moveCosts: 'rent,deposit',
        ownReason: 'Schimmel',
      },
    },
    says: ['Zusicherung', 'Neue Miete, Kaution', 'Erkstraße 3', '82,5', '890,00 €', '01.03.2027', 'Schimmel'],
  },
  'letter-heating-bill': {
    answers: {
      '': {
        ...toJobcenter,
        letterDate: '2026-12-18',
        billResult: 'due',
        sumAtStake: '1310.20',
        payableOn: '2027-01-18',
      },
    },
    says: ['vom 18.12.2026', '1.310,20 €', 'Fällig am: 18.01.2027', 'Nachzahlung zu übernehmen'],
  },
  'letter-arrears': {
    answers: { '': { ...toJobcenter, debtKind: 'rent', sumAtStake: '1910.00', debtThreat: 'yes' } },
    says: ['Schulden für: Miete', '1.910,00 €', 'sofort'],
  },
  'letter-job-starts': {
    answers: {
      '': { changeOf: 'emre' },
      emre: { currentJobs: 'bakery,depot' },
      bakery: { jobIsNew: 'no' },
      depot: {
        employerName: 'Depot Süd',
        jobIsNew: 'yes',
        employedFrom: '2027-01-04',
        incomeGross: '1400.00',
        incomePeriod: 'monthly',
        firstPayOn: '2027-02-15',
      },
    },
    says: ['Emre Yıldız, geboren am 23.09.1990', 'Depot Süd', '04.01.2027', '1.400,00 €', '15.02.2027'],
  },
  'letter-job-ends': {
    answers: { '': { changeOf: 'emre' }, bakery: { jobEnds: 'yes', lastWorkDay: '2027-01-31' } },
    says: ['Emre Yıldız', 'Bäckerei Morgenrot', '31.01.2027'],
  },
  'letter-pay': {
    answers: {
      '': { changeOf: 'emre' },
      bakery: { payChanges: 'yes', changedOn: '2027-01-01', incomeGross: '603.00' },
    },
    says: ['Bäckerei Morgenrot', '01.01.2027', '603,00 €'],
  },
  'letter-income': {
    answers: {
      '': { changeOf: 'emre' },
      emre: { incomeSources: 'pension', incomes: 'pension' },
      pension: {
        incomeKind: 'pension',
        incomePayer: 'VBL',
        amountChanges: 'yes',
        changedOn: '2027-01-01',
        incomeNet: '48.15',
        incomePeriod: 'monthly',
      },
    },
    says: ['VBL', '01.01.2027', '48,15 €'],
  },
  'letter-moved': {
    answers: {
      '': { street: 'Erkstraße', houseNumber: '3', postcode: '12043', changedOn: '2027-01-02', ...itemisedRent },
    },
    says: ['neue Anschrift ist: Erkstraße 3, 12043 Berlin', '02.01.2027', '720,00 €', '95,50 €'],
  },
  'letter-rent': {
    answers: { '': { changedOn: '2027-02-01', ...itemisedRent } },
    says: ['720,00 €', '150,00 €', '95,50 €', '01.02.2027'],
  },
  'letter-birth': {
    answers: {
      '': { people: 'emre,mia,can,ela' },
      ela: { relation: 'child', firstName: 'Ela', lastName: 'Yıldız', birthDate: '2026-12-30', isNewborn: 'yes' },
    },
    says: ['Ela Yıldız, geboren am 30.12.2026'],
  },
  'letter-moved-in': {
    answers: {
      '': { people: 'emre,mia,can,ayse' },
      ...Object.fromEntries(['emre', 'mia', 'can'].map((id) => [id, { movesIn: 'no' }])),
      ayse: {
        relation: 'parent',
        firstName: 'Ayşe',
        lastName: 'Kaya',
        birthDate: '1961-02-03',
        movesIn: 'yes',
        changedOn: '2027-01-03',
      },
    },
    says: ['Ayşe Kaya, geboren am 03.02.1961, zieht bei mir ein', '03.01.2027'],
  },
  'letter-moved-out': {
    answers: { emre: { movesOut: 'yes', changedOn: '2027-01-03' }, mia: { movesOut: 'no' }, can: { movesOut: 'no' } },
    says: ['Emre Yıldız, geboren am 23.09.1990, zieht bei mir aus', '03.01.2027'],
  },
  'letter-account': {
    answers: { '': { iban: 'DE89370400440532013000', bic: '', bankName: '' } },
    says: ['DE89 3704 0044 0532 0130 00'],
  },
  'letter-change': {
    answers: { '': { changeKind: 'Mia beginnt eine Ausbildung', changedOn: '2027-02-01' } },
    says: ['Mia beginnt eine Ausbildung', '01.02.2027'],
  },
};
