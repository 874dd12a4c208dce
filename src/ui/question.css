.stack.close {
  gap: 14px;
}

/* It stands above every question, which large text would push off the screen. */
.chapters {
  font-size: min(0.875rem, 6.5vw);
}

.chapters p,
.entry-head {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 4px;
}

.chapters p {
  gap: 16px;
  margin-bottom: 4px;
  white-space: nowrap;
}

.entry-head > span {
  flex: none;
}

.chapters bdi {
  overflow: hidden;
  text-overflow: ellipsis;
}

.heading {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 6px;
}

/* The button keeps its full target, which reaches into the gaps around it. */
.heading > .disclosure {
  margin-block: -10px;
}

.disclosure {
  display: flex;
  align-items: center;
  gap: 6px;
  min-width: var(--target);
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--pen);
  font-size: 0.9375rem;
  font-weight: 600;
  cursor: pointer;
}

.disclosure:active {
  opacity: 0.6;
}

.more {
  align-self: stretch;
  margin-top: 8px;
  padding: 12px;
  border: 1px solid var(--rule);
  background: var(--sheet);
}

.more p,
.more .labels {
  white-space: pre-line;
}

.more .labels {
  display: block;
}

.question h2.person,
.question .list-title {
  font: 700 1rem/1.45 var(--sans);
}

/* Takes no room, but stays a live region, so that its first message is announced. */
.question .field > div:empty {
  position: absolute;
}

.lines {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.unfolded {
  margin-inline-start: 10px;
  padding-inline-start: 10px;
  border-inline-start: 2px solid var(--pen);
}

.halves,
.chips.unfolded {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.chips.unfolded > * {
  max-width: 100%;
}

.halves > * {
  flex: 1 1 6em;
}

.form-label {
  display: flex;
  gap: 6px;
  font-size: 0.8125rem;
}

.form-label [role='img'] {
  display: flex;
  padding-top: 0.1em;
}

.picture {
  margin: 0;
}

.picture svg {
  display: block;
  width: 100%;
  max-width: 340px;
  margin-bottom: 4px;
  font: 10px var(--sans);
  fill: var(--ink);
}

.picture .paper {
  fill: var(--paper);
  stroke: var(--pencil);
}

.picture .print {
  fill: var(--rule);
}

.picture .mark {
  fill: var(--marker);
  stroke: var(--pen);
  stroke-width: 1.5;
}

.picture .sender {
  font-size: 9px;
  font-weight: 700;
}

.picture .value {
  font: 700 11.3px monospace;
  fill: var(--pen);
}

ion-footer .beside {
  color: inherit;
  font-size: 0.75em;
}

/* The globe says enough. */
.tools .select > [aria-hidden][lang] {
  display: none;
}

.tools ion-toggle {
  display: flex;
  align-items: center;
  width: auto;
}

[data-same-for].entry {
  padding-top: 12px;
}

/* Large text on a narrow screen: a word must not break for the sake of an icon. */
@container (max-width: 12em) {
  .disclosure > .icon:first-child:not(:last-child) {
    display: none;
  }
}
