.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
  stroke: currentColor;
}

.icon svg {
  display: block;
}

.ionicon-fill-none {
  fill: none;
}

.ionicon-stroke-width {
  stroke-width: 32px;
}

[dir='rtl'] .icon.directional {
  transform: scaleX(-1);
}

.button,
.row,
.term {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  cursor: pointer;
  touch-action: manipulation;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: var(--target);
  min-height: var(--target);
  border-radius: var(--corner);
  color: var(--pen);
  font-weight: 600;
  line-height: 1.2;
  transition: background-color 120ms;
}

.button.primary,
.button.secondary,
.button.danger {
  min-height: 52px;
  padding: 8px 16px;
  border: 2px solid currentColor;
}

.button.primary {
  border-color: var(--pen);
  background: var(--pen);
  color: var(--on-pen);
}

.button.danger {
  color: var(--red);
}

.button.quiet {
  justify-content: flex-start;
  padding-block: 0.25em;
  font-size: max(0.9375em, min(0.875rem, 1em));
  text-align: start;
}

.stack > .button.quiet,
.sheet > .button.quiet {
  align-self: flex-start;
}

.button.bare {
  flex: none;
}

.button[aria-pressed='true'] {
  text-decoration: underline;
  text-underline-offset: 4px;
}

.button:disabled {
  color: var(--pencil);
  cursor: default;
}

.button.primary:disabled {
  border-color: var(--pencil);
  background: var(--pencil);
  color: var(--paper);
}

.button:active,
.row:active,
.option:active {
  background: var(--pressed);
}

.button.primary:active {
  background: var(--pen);
  opacity: 0.8;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 56px;
  padding-block: 10px;
  text-align: start;
}

.row > .icon {
  color: var(--pen);
}

.row-text {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  min-width: 0;
}

.row-title {
  font-weight: 600;
}

.with-action {
  display: flex;
  align-items: center;
}

.term {
  display: inline;
  text-align: inherit;
  text-decoration: underline dotted var(--pen) 2px;
  text-underline-offset: 3px;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
  padding: 0;
  border: 0;
  scroll-margin: 24px;
}

.field-label {
  font-weight: 600;
}

.input {
  width: 100%;
  min-height: 52px;
  padding: 10px 12px;
  border: 1px solid var(--pencil);
  border-bottom-width: 2px;
  border-radius: var(--corner);
  background: var(--sheet);
  color: var(--pen);
  font-size: 1.125rem;
  font-weight: 500;
}

.input:focus-visible {
  outline-offset: 0;
}

.input::placeholder {
  color: var(--pencil);
  font-size: 0.9375rem;
  font-weight: 400;
  opacity: 1;
}

.input[aria-invalid='true'] {
  border: 2px solid var(--red);
}

[dir='rtl'] .input[dir='ltr'] {
  text-align: right;
}

/* A native select cuts a long value off, so it lies unseen over a line of text that wraps. */
.select {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.select select {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.select:focus-within {
  outline: 3px solid var(--pen);
  outline-offset: 2px;
}

.option {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--target);
  padding: 10px 12px;
  border: 1px solid var(--rule);
  border-radius: var(--corner);
  background: var(--sheet);
  cursor: pointer;
}

.option.checked {
  border-color: var(--pen);
  box-shadow: inset 0 0 0 1px var(--pen);
  color: var(--pen);
}

.option.plain {
  padding: 0;
  border: 0;
  background: none;
  box-shadow: none;
  font-size: 0.9375rem;
}

.option input {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: var(--pen);
}

.option > span {
  min-width: 0;
}

.hint {
  padding: 6px 10px;
  background: var(--marker);
  font-size: 0.9375rem;
}

/* Waits for a pause, so that half a number is not called wrong. */
.hint.patient {
  animation: appear 0s 800ms backwards;
}

@keyframes appear {
  from {
    visibility: hidden;
  }
}

.entry {
  padding-top: 4px;
  border-top: 2px solid var(--ink);
}

.tools {
  column-gap: 16px;
  margin-top: auto;
  border-top: 1px solid var(--rule);
}
