/* The element is named twice, to outweigh the rules that Ionic has for buttons in a toolbar. */
ion-button.button.button,
ion-back-button.button {
  --border-radius: var(--button-corner);
  --box-shadow: none;
  --color: var(--pen);
  --padding-top: 8px;
  --padding-bottom: 8px;
  --background-focused: transparent;
  --background-hover: var(--pen);
  min-width: var(--target);
  min-height: var(--target);
  height: auto;
  margin: 0;
  font-size: 1em;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
  touch-action: manipulation;
}

ion-button::part(native),
ion-back-button::part(native) {
  line-height: 1.2;
}

ion-button::part(native):focus-visible,
ion-back-button::part(native):focus-visible {
  outline: 3px solid var(--pen);
  outline-offset: 2px;
}

ion-button > .icon + .button-text {
  margin-inline-start: 0.35em;
}

ion-button.button.button:is(.primary, .secondary, .danger) {
  --border-color: currentColor;
  --border-width: 2px;
  min-height: 52px;
}

ion-button.button.button.primary {
  --background: var(--pen);
  --background-activated: var(--on-pen);
  --background-activated-opacity: 0.2;
  --background-focused-opacity: 0;
  --border-width: 0;
  --color: var(--on-pen);
}

ion-button.button.button:is(.secondary, .danger) {
  --background-activated: var(--pressed);
  --color-activated: var(--color);
}

ion-button.button.button.danger {
  --color: var(--red);
}

ion-button.button.button:is(.quiet, .bare) {
  --border-radius: var(--corner);
  --padding-top: 0.25em;
  --padding-bottom: 0.25em;
  --padding-start: 0;
  --padding-end: 0;
}

ion-button.button.button.quiet {
  max-width: 100%;
  font-size: max(0.9375em, min(0.875rem, 1em));
  text-align: start;
}

:is(.stack, .sheet) > .quiet {
  align-self: flex-start;
}

ion-button.bare {
  flex: none;
}

.top-bar ion-button.button.button {
  --padding-start: 6px;
  --padding-end: 6px;
  min-width: var(--target);
}

.top-bar > ion-button:last-child {
  flex: none;
  max-width: 60%;
}

ion-back-button.button {
  --icon-font-size: 1.4em;
  --icon-margin-end: 0.2em;
  --icon-padding-end: 0;
  --min-height: var(--target);
  --padding-start: 4px;
  --padding-end: 8px;
  --border-radius: var(--corner);
  flex: none;
}

/* Large text on a narrow screen: padding and icons would grow with it, and break the words. */
@container (max-width: 12em) {
  ion-button.button.button:is(.primary, .secondary, .danger) {
    --padding-start: 8px;
    --padding-end: 8px;
  }

  .sheet ion-button:not(.bare) > .icon:not(:only-child) {
    display: none;
  }

  .sheet ion-button > .icon + .button-text {
    margin-inline-start: 0;
  }
}
