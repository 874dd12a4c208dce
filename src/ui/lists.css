ion-list {
  padding: 0 !important;
  border-top: 1px solid var(--rule);
  background: none !important;
}

ion-item.row {
  --background: transparent;
  --background-activated: var(--pen);
  --background-activated-opacity: 0.12;
  --background-focused: transparent;
  --border-color: var(--rule);
  --color: var(--ink);
  --min-height: 56px;
  --padding-start: 0;
  --inner-padding-end: 0;
  --inner-border-width: 0;
  --ion-safe-area-left: 0px;
  --ion-safe-area-right: 0px;
  width: 100%;
  font-size: 1em;
}

ion-item.row::part(native):focus-visible,
.row-button:focus-visible {
  outline: 3px solid var(--pen);
  outline-offset: -3px;
}

.row > .icon,
.row .ion-accordion-toggle-icon {
  display: flex;
  color: var(--pen);
}

.row > .icon:first-child {
  margin-inline-end: 12px;
}

.row > .row-text + * {
  margin-inline-start: 8px;
}

.row-text,
.row-button {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  min-width: 0;
}

.row .row-text {
  padding-block: 10px;
  line-height: 1.35;
}

.row-text > .quiet {
  align-self: flex-start;
}

.row-title {
  font-weight: 600;
}

.row-button {
  align-items: stretch;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  text-align: start;
  cursor: pointer;
}

.row-button:active {
  background: var(--pressed);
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

ion-card.card {
  margin: 0;
  border: 1px solid var(--rule);
  border-radius: var(--corner);
  background: var(--sheet);
  box-shadow: none;
  color: var(--ink);
  font-size: 1em;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 14px var(--inset);
  contain: none;
  overflow: visible;
}

ion-card.card.lead {
  border: 2px solid var(--pen);
}

.fold ion-accordion {
  background: none;
}

.fold {
  border-block: 1px solid var(--rule);
}

.fold + .fold {
  border-top: 0;
}

.fold > * > .fold-content {
  padding-bottom: 14px;
}

.fold .accordion-expanded > .row > .ion-accordion-toggle-icon {
  transform: rotate(180deg);
}

:is(.fold-content, .card, .notice) > ion-list:last-child > .row:last-child {
  --border-color: transparent;
}

ion-progress-bar {
  --background: var(--rule);
  --progress-background: var(--pen);
  height: 4px;
}

.steps {
  display: flex;
  gap: 4px;
}

.steps > .step {
  width: 100%;
  height: 4px;
  background: var(--rule);
}

.ios .steps > .step {
  border-radius: 2px;
}

.steps > .step.full {
  background: var(--pen);
}

.plain-folds .row-title {
  font-weight: 400;
}

.card .fold:last-child {
  margin-bottom: -14px;
  border-bottom: 0;
}

/* An open topic's title is a band across the card, so that it stands out from the answers. */
.folds .accordion-expanded > .row {
  --background: var(--pressed);
}

.folds ion-accordion > .row {
  --padding-start: var(--inset);
  --inner-padding-end: var(--inset);
}

.folds {
  margin-inline: calc(-1 * var(--inset));
}

.folds .fold-content {
  padding-inline: var(--inset);
}

.folds .fold-content > ion-list:first-child {
  border-top: 0;
}

.folds .fold > * > .fold-content {
  padding-bottom: 0;
}

.fold-content > h3 {
  padding-top: 8px;
}

.notice > ion-list {
  align-self: stretch;
}

.notice > ion-list:last-child {
  margin-bottom: -12px;
}

.notice.warning > ion-list {
  --rule: rgb(var(--ion-text-color-rgb), 0.15);
}

/* The icon stands beside the title, not halfway down the lines below it. */
ion-item.row:not(.ion-activatable) > .icon:first-child {
  align-self: flex-start;
  margin-top: calc(10px + 0.1em);
}

.bullets {
  padding-inline-start: 1.1em;
}

/* Large text on a narrow screen: the words get the room of the icons. */
@container (max-width: 12em) {
  .row > .icon:first-child {
    display: none;
  }

  .row > .row-text + * {
    margin-inline-start: 2px;
  }

  .row > .row-text + .icon,
  .row > .row-text + * > .icon {
    font-size: 0.7em;
  }

  .row-text,
  .option,
  .notice {
    hyphens: auto;
  }
}
