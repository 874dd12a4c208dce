const whole = new Intl.NumberFormat('de', { style: 'currency', currency: 'EUR', maximumFractionDigits: 0 });

/** Isolated, so that the sign stays behind the number inside right-to-left text. */
export const euros = (amount: number): string => `\u2066${whole.format(amount)}\u2069`;
