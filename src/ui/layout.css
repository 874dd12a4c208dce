.sheet,
.stack {
  display: flex;
  flex-direction: column;
  gap: 20px;
}

.stack.tight {
  gap: 8px;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 20px;
}

.cluster.apart {
  justify-content: space-between;
}

.muted {
  color: var(--pencil);
}

.small {
  font-size: 0.875rem;
}

.tiny {
  font-size: 0.8125rem;
}

.ink {
  color: var(--pen);
  font-weight: 600;
  white-space: pre-line;
}

.alarm {
  color: var(--red);
  font-weight: 600;
}

.done {
  color: var(--green);
  font-weight: 600;
}

.prose ul {
  padding-inline-start: 1.2em;
}

.sans {
  font-family: var(--sans);
}

.notice {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 8px;
  padding: 12px var(--inset);
  border: 1px solid var(--rule);
  border-radius: var(--corner);
  background: var(--sheet);
}

.notice.warning {
  border-color: transparent;
  background: var(--marker);
}

.notice.error {
  border: 2px solid var(--red);
}

.notice.success {
  border: 2px solid var(--green);
}

.notice ul {
  padding-inline-start: 1.2em;
}

.person {
  align-self: flex-start;
  padding: 2px 8px;
  background: var(--marker);
  font-weight: 700;
}

/* A Latin name on lines of its own starts where the Arabic around it does. */
bdi {
  text-align: -webkit-match-parent;
  text-align: match-parent;
}

.beside {
  display: block;
  color: var(--pencil);
  font: italic 400 0.9375rem/1.4 var(--sans);
}

.with-action > .quiet {
  flex: none;
}

.with-action.wrapping {
  flex-wrap: wrap;
}

/* The action moves below before a word would break. */
.with-action.wrapping > .row-text {
  flex: 1 1 auto;
  width: min-content;
  min-width: min(8rem, 100%);
  overflow-wrap: break-word;
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

/* Has no width where a line holds few letters, whether the cause is the screen, the setting or the system's text size. */
.spare-room {
  position: fixed;
  width: calc(100vw - 25ch);
  height: 1px;
  visibility: hidden;
}

@container (max-width: 12em) {
  .sheet > * {
    --inset: 8px;
  }
}
