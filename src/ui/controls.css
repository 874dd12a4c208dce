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

.with-action {
  display: flex;
  align-items: center;
}

.term {
  display: inline;
  cursor: pointer;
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
  color: transparent;
}

/* A native placeholder is cut off, so a text that wraps lies over the field. It keeps its room while hidden. */
.typed {
  display: grid;
  grid-template-columns: 100%;
}

.typed > * {
  grid-area: 1 / 1;
}

.typed > [data-placeholder] {
  align-self: center;
  padding: 6px 13px;
  color: var(--pencil);
  font-size: 0.9375rem;
  line-height: 1.25;
  pointer-events: none;
}

.typed > [data-placeholder]::before {
  content: attr(data-placeholder);
}

.typed > :not(:placeholder-shown) + [data-placeholder] {
  visibility: hidden;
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

.select.quiet {
  display: inline-flex;
  gap: 6px;
  min-height: var(--target);
  color: var(--pen);
  font-size: max(0.9375em, min(0.875rem, 1em));
  font-weight: 600;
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

.option:active {
  background: var(--pressed);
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
  width: max(24px, 1.15em);
  height: max(24px, 1.15em);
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
  column-gap: 12px;
  margin-top: auto;
  border-top: 1px solid var(--rule);
}

ion-toggle {
  --track-background: var(--rule);
  --handle-background: var(--pencil);
  --handle-background-checked: var(--pen);
  display: flex;
  align-items: center;
  min-height: var(--target);
  overflow: hidden;
  font-size: 1em;
}

ion-toggle.ios {
  --handle-background-checked: var(--on-pen);
  --handle-box-shadow: none;
}

/* The handle and the focus ring stand out beyond the track. */
ion-toggle::part(track) {
  margin-inline-end: 4px;
}

ion-toggle::part(label) {
  margin-inline-end: 8px;
  white-space: normal;
  overflow-wrap: anywhere;
}

ion-searchbar.searchbar-left-aligned {
  --background: var(--sheet);
  --border-radius: var(--corner);
  --box-shadow: inset 0 0 0 1px var(--pencil);
  --color: var(--pen);
  --icon-color: var(--pencil);
  --placeholder-color: var(--pencil);
  --placeholder-opacity: 1;
  min-height: 0;
  padding: 0;
}

ion-searchbar.searchbar-left-aligned .searchbar-input {
  min-height: var(--target);
  text-overflow: ellipsis;
}

ion-searchbar.searchbar-left-aligned .searchbar-input::placeholder {
  font-size: min(1em, 6.5vw);
}

ion-searchbar.md.searchbar-left-aligned .searchbar-input {
  padding-inline: calc(24px + 1.3rem) 8px;
}

ion-searchbar.md .searchbar-search-icon {
  top: 0;
  height: 100%;
}

/* Large text on a narrow screen: the words get the room of the arrow, and the room below the tick. */
@container (max-width: 12em) {
  .option {
    display: flow-root;
    padding-inline: 8px;
  }

  .option input {
    float: left;
    margin-block: 0.15em 0;
    margin-inline: 0 8px;
  }

  [dir='rtl'] .option input {
    float: right;
  }

  .select.input {
    gap: 0;
    padding-inline: 8px 4px;
    font-size: 0.9em;
  }

  .select.input > .icon {
    font-size: 0.6em;
  }
}
