.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  font-size: min(0.9375rem, 6.5vw);
}

.chips .option {
  position: relative;
  flex: 1 1 auto;
  justify-content: center;
  min-height: 44px;
  padding: 4px 8px;
}

.chips .option.checked {
  background: var(--pen);
  color: var(--on-pen);
}

.chips .option input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.chips .option:has(:focus-visible) {
  outline: 3px solid var(--pen);
  outline-offset: 2px;
}
