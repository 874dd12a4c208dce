.step-tabs {
  display: flex;
  order: -1;
  gap: 4px;
  margin-block: -8px -4px;
  container-type: inline-size;
}

.step-tabs button {
  display: flex;
  flex: 1 1 auto;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-width: var(--target);
  min-height: var(--target);
  padding: 0 2px;
  border: 0;
  border-bottom: 4px solid var(--rule);
  background: none;
  color: var(--pencil);
  font-size: min(0.8125rem, 6.5vw);
  cursor: pointer;
}

.step-tabs button:active {
  background: var(--pressed);
}

.step-tabs .reached {
  border-color: var(--pen);
  color: var(--pen);
}

.step-tabs [aria-current] {
  font-weight: 700;
}

/* Without room for every name, the other steps show their number alone. */
@container (max-width: 18em) {
  .step-tabs button:not([aria-current]) .step-name {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }
}

/* Large text: beside its number, the name would break in the middle of the word. */
@container (max-width: 12em) {
  .step-tabs button {
    flex-direction: column;
    justify-content: flex-start;
    gap: 0;
    font-size: min(0.8125rem, 6vw);
  }
}
