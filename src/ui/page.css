.ion-page {
  background: var(--paper);
}

/* Shown while the script loads, which on a poor connection takes seconds. The fonts are read meanwhile too. */
#root:empty::before,
#root:empty::after {
  display: block;
  text-align: center;
}

#root:empty::before {
  content: 'Antragshilfe';
  margin-top: 40vh;
  font: 700 1.5rem var(--serif);
}

#root:empty::after {
  content: '…';
  color: var(--pencil);
}

/* The second half of a double tap lands here. */
[data-held] body::after {
  content: '';
  position: fixed;
  inset: 0;
  z-index: 100000;
}

ion-toolbar {
  --background: var(--paper);
  --min-height: 0;
  --padding-top: 0;
  --padding-bottom: 0;
  --padding-start: 0;
  --padding-end: 0;
}

ion-header {
  border-bottom: 1px solid var(--rule);
}

ion-footer {
  border-top: 1px solid var(--rule);
}

.top-bar,
.action-bar,
.page-alarm {
  max-width: var(--column);
  margin: 0 auto;
}

/* The bars stay on screen, so their type grows only as far as leaves room for the page. */
ion-buttons.top-bar {
  justify-content: space-between;
  gap: 4px;
  min-height: 52px;
  padding: 0 8px;
  font-size: min(1rem, 8vw);
  overflow-wrap: normal;
  container-type: inline-size;
}

/* Where two buttons have no room for their words, the last shows its icon alone. */
@container (max-width: 17em) {
  .top-bar > ion-button:last-child:not(:first-child) .icon + .button-text {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }
}

.action-bar {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 10px var(--gutter);
  font-size: min(1.0625rem, 7.5vw);
  hyphens: none;
}

.action-bar > ion-button.button.button {
  --padding-start: 10px;
  --padding-end: 10px;
  flex: 1 1 0;
  min-width: min-content;
  overflow-wrap: break-word;
}

.action-bar > ion-button.button.button.primary {
  flex-grow: 2;
}

.page-alarm {
  max-height: 40vh;
  overflow-y: auto;
  padding: 10px var(--gutter) 0;
  font-size: min(1rem, 7vw);
}

ion-content {
  --padding-start: max(var(--ion-safe-area-left), var(--ion-safe-area-right));
  --padding-end: var(--padding-start);
}

/* Room for a field's label above it and its error below. */
ion-content::part(scroll) {
  scroll-padding-block: 40px 56px;
  overflow-anchor: none;
}

.sheet {
  min-height: 100%;
  max-width: var(--column);
  margin: 0 auto;
  padding: 16px var(--gutter) calc(32px + var(--ion-safe-area-bottom, 0px));
  padding-inline-start: calc(var(--gutter) + 10px);
  container-type: inline-size;
  background: linear-gradient(var(--margin), var(--margin)) 12px 0 / 1px 100% no-repeat;
}

[dir='rtl'] .sheet {
  background-position-x: right 12px;
}

.wordmark {
  padding-inline-start: 18px;
  hyphens: none;
  font: 700 min(1.25em, 9vw) var(--serif);
  white-space: nowrap;
}

.page-banner {
  max-height: 25vh;
  overflow-y: auto;
  background: var(--marker);
  font-size: min(0.9375rem, 5vw);
}

.page-banner .notice {
  max-width: var(--column);
  margin: 0 auto;
  gap: 2px;
  padding: 8px var(--gutter);
}
