.page-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  max-width: var(--column);
  margin: 0 auto;
}

ion-header,
ion-footer {
  padding-left: var(--ion-safe-area-left);
  padding-right: var(--ion-safe-area-right);
  background: var(--paper);
}

ion-header {
  padding-top: var(--ion-safe-area-top);
}

/* The bars stay on screen, so their type grows only as far as leaves room for the page. */
ion-header .page-bar {
  padding: 0 8px;
  border-bottom: 1px solid var(--rule);
  font-size: min(1rem, 4.7vw, 24px);
  overflow-wrap: normal;
}

ion-footer {
  padding-bottom: var(--ion-safe-area-bottom);
  border-top: 1px solid var(--rule);
}

ion-footer .page-bar {
  align-items: stretch;
  padding: 10px var(--gutter);
  font-size: min(1.0625rem, 6.5vw, 28px);
}

ion-footer .page-alarm {
  display: block;
  max-height: 40vh;
  overflow-y: auto;
  padding-bottom: 0;
}

ion-footer [role='group'] .button {
  flex: 1 1 auto;
  padding-inline: 10px;
  overflow-wrap: break-word;
}

ion-footer [role='group'] .button.primary {
  flex-grow: 3;
}

ion-content {
  --padding-start: max(var(--ion-safe-area-left), var(--ion-safe-area-right));
  --padding-end: var(--padding-start);
}

.sheet {
  min-height: 100%;
  max-width: var(--column);
  margin: 0 auto;
  padding: 16px var(--gutter) calc(32px + var(--ion-safe-area-bottom, 0px));
  padding-inline-start: calc(var(--gutter) + 10px);
  background: linear-gradient(var(--margin), var(--margin)) 12px 0 / 1px 100% no-repeat;
}

/* The second half of a double tap must not tick an option on the page that it opened, or answer an alert. */
.sheet:has([data-screen], .option),
ion-alert.app-alert > * {
  animation: ignore-taps 350ms;
}

@keyframes ignore-taps {
  from,
  to {
    pointer-events: none;
  }
}

[dir='rtl'] .sheet {
  background-position-x: right 12px;
}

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

.cluster.spaced {
  gap: 10px;
}

.muted {
  color: var(--pencil);
}

.small {
  font-size: 0.875rem;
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

.rows {
  padding: 0;
  border-top: 1px solid var(--rule);
  list-style: none;
}

.rows > * {
  border-bottom: 1px solid var(--rule);
}

.rows > .padded {
  padding-block: 12px;
}

.rows.long > * {
  content-visibility: auto;
  contain-intrinsic-size: auto 100px;
}

/* Such rows clip what they paint, so the focus ring stays within them. */
.rows.long :focus-visible {
  outline-offset: -3px;
}

.rows.long .row:focus-visible {
  padding-inline: 8px;
}

.sans {
  font-family: var(--sans);
}

.notice {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 8px;
  padding: 12px 14px;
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

.progress {
  height: 4px;
  background: var(--rule);
}

.progress > span {
  display: block;
  height: 100%;
  background: var(--pen);
}

.person {
  align-self: flex-start;
  padding: 2px 8px;
  background: var(--marker);
  font-weight: 700;
}

.beside {
  display: block;
  color: var(--pencil);
  font: italic 400 0.9375rem/1.4 var(--sans);
}

ion-alert.app-alert {
  --background: var(--sheet);
  --max-width: min(92vw, 420px);
  --width: 92vw;
}

ion-alert.app-alert .alert-title {
  color: var(--ink);
  font: 700 1.2rem/1.25 var(--serif);
}

ion-alert.app-alert .alert-message {
  color: var(--ink);
  font-size: 1rem;
  white-space: pre-line;
}

ion-alert.app-alert .alert-button {
  min-height: var(--target);
  font-size: 1rem;
  font-weight: 600;
  text-transform: none;
  white-space: normal;
}

ion-toast.app-toast {
  --background: var(--ink);
  --color: var(--paper);
  --button-color: var(--paper);
  font-size: 1rem;
}

ion-toast.app-toast::part(button) {
  min-height: var(--target);
  text-decoration: underline;
  text-transform: none;
}

.wordmark {
  padding-inline-start: 18px;
  hyphens: none;
  font: 700 1.25em var(--serif);
  white-space: nowrap;
}

.with-action > .button.quiet {
  flex: none;
  max-width: 40%;
}

.with-action.wrapping {
  flex-wrap: wrap;
}

.with-action.wrapping > .row-text {
  flex-basis: 8rem;
}

/* It stands above every question, which large text would push off the screen. */
.running-title {
  font-size: min(1em, 4.7vw);
}

.facts {
  display: grid;
  gap: 0;
}

.facts dt {
  color: var(--pencil);
  font-size: 0.875rem;
}

ion-header .button {
  min-width: min-content;
  padding-inline: 4px;
}
