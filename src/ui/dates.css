.dated {
  display: flex;
  align-items: center;
  align-self: stretch;
  gap: 12px;
}

.day-leaf {
  flex: none;
  min-width: 3.1rem;
  overflow: hidden;
  border: 1px solid var(--pencil);
  border-radius: var(--corner);
  background: var(--sheet);
  text-align: center;
}

.day-leaf > * {
  display: block;
  padding-inline: 4px;
}

.day-leaf > span {
  background: var(--pen);
  color: var(--on-pen);
  font-size: 0.75rem;
  font-weight: 600;
}

.day-leaf > b {
  font: 700 1.4rem/1.45 var(--serif);
}

.row .dated > .row-text {
  padding-block: 0;
}

@container (max-width: 12em) {
  .day-leaf {
    display: none;
  }
}
