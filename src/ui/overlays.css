ion-alert.app-alert {
  --background: var(--sheet);
  --max-width: min(92vw, 420px);
  --width: 92vw;
}

ion-alert.app-alert .alert-title {
  color: var(--ink);
  font: 700 min(1.2rem, 8.5vw) / 1.25 var(--serif);
}

ion-alert.app-alert .alert-message {
  color: var(--ink);
  font-size: min(1rem, 7.5vw);
  white-space: pre-line;
}

ion-alert.app-alert .alert-button {
  min-height: var(--target);
  font-size: min(1rem, 7.5vw);
  font-weight: 600;
  text-transform: none;
  white-space: normal;
}

ion-toast.app-toast {
  --background: var(--ink);
  --color: var(--paper);
  --button-color: var(--paper);
  font-size: min(1rem, 7.5vw);
}

ion-toast.app-toast::part(button) {
  min-height: var(--target);
  text-decoration: underline;
  text-transform: none;
}

ion-modal.bottom-sheet {
  --border-color: var(--rule);
  --border-style: solid;
  --border-width: 1px 0 0;
  --background: var(--paper);
  --height: auto;
  --max-width: var(--column);
}

.bottom-sheet-content {
  max-height: 85vh;
  overflow-y: auto;
  padding: 16px var(--gutter) calc(20px + var(--ion-safe-area-bottom, 0px));
}

.bottom-sheet-content.stack {
  gap: 12px;
}

.bottom-sheet-content > * {
  flex-shrink: 0;
}
