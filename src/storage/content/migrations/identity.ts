/** Two entries are the same person if all of these are given and agree. */
export const IDENTIFYING_FACTS = ['firstName', 'lastName', 'birthDate'];
