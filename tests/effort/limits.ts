/** The applications that are measured, and the most that each may take. `after` names those that the household has made. */
export const LIMITS = [
  { household: 'single', application: 'jobcenter-first', screens: 30, words: 1500, scrolling: 8 },
  { household: 'couple-two-children', application: 'jobcenter-first', screens: 45, words: 2600, scrolling: 14 },
  { household: 'single-mother', application: 'jobcenter-first', screens: 65, words: 4000, scrolling: 22 },
  { household: 'large-family', application: 'jobcenter-first', screens: 80, words: 5500, scrolling: 32 },
  { household: 'widow', application: 'grundsicherung', screens: 30, words: 1600, scrolling: 9 },
  { household: 'single-mother', application: 'unterhaltsvorschuss', after: ['jobcenter-first'], screens: 18 },
  { household: 'single-mother', application: 'bildung-teilhabe', after: ['jobcenter-first'], screens: 5 },
  { household: 'single-mother', application: 'rundfunkbeitrag', after: ['jobcenter-first'], screens: 5 },
  { household: 'couple-two-children', application: 'kindergeld', after: ['jobcenter-first'], screens: 10 },
  { household: 'couple-two-children', application: 'jobcenter-renewal', after: ['jobcenter-first'], screens: 8 },
  { household: 'working-parents', application: 'wohngeld', after: ['kinderzuschlag'], screens: 18 },
  { household: 'pensioner-munich', application: 'wohngeld', after: ['grundsicherung'], screens: 18 },
];
