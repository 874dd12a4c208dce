[data-plan-step] .row-text {
  position: relative;
  padding-inline-start: 2.25rem;
}

.plan-number {
  position: absolute;
  inset-inline-start: 0;
  width: 1.625rem;
  border: 1.5px solid var(--pen);
  border-radius: 50%;
  color: var(--pen);
  font-family: var(--ion-font-family);
  font-size: 0.875rem;
  font-weight: 700;
  line-height: calc(1.625rem - 3px);
  text-align: center;
}

.plan-number[data-state='later'] {
  border-style: dashed;
  border-color: var(--pencil);
  color: var(--pencil);
}

.plan-number:is([data-state='handedIn'], [data-state='awarded']) {
  border-color: var(--green);
  background: var(--green);
  color: var(--paper);
}

/* Large text on a narrow screen: the number stands above the words. */
@container (max-width: 12em) {
  [data-plan-step] .row-text {
    padding-inline-start: 0;
  }

  .plan-number {
    position: static;
    display: block;
  }
}
