ion-modal.full-screen {
  --background: var(--paper);
  --width: 100%;
  --height: 100%;
  --border-radius: 0;
}

.editor {
  display: flex;
  flex-direction: column;
  height: 100%;
  padding-top: var(--ion-safe-area-top, 0px);
  padding-bottom: var(--ion-safe-area-bottom, 0px);
  overflow-y: auto;
  font-size: min(1.0625rem, 6.5vw);
}

.editor > :not(.stage) {
  flex: none;
  width: 100%;
  max-width: var(--column);
  margin-inline: auto;
  padding-inline: var(--gutter);
}

.editor > header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.editor h2 {
  padding-block: 6px;
  font-size: 1.15em;
  outline: none;
}

.editor > .editor-note {
  padding-bottom: 10px;
  font-size: 0.88em;
}

.editor-note .notice {
  gap: 2px;
  padding: 8px 12px;
}

/* Dark in both themes, so that the edge of the paper shows. */
.stage {
  display: flex;
  flex: 1 1 0;
  min-height: 200px;
  padding: 24px;
  overflow: auto;
  background: #33302a;
}

.stage-picture {
  position: relative;
  flex: none;
  margin: auto;
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}

.stage-picture > :is(img, canvas, svg, .surface) {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.stage[aria-busy='true'] img {
  opacity: 0.5;
}

.surface {
  cursor: crosshair;
  touch-action: none;
}

.stage.enlarged .surface {
  touch-action: manipulation;
}

.surface > svg {
  position: absolute;
  width: 100%;
  height: 100%;
  pointer-events: none;
}

.surface .cut {
  fill: rgb(0 0 0 / 50%);
  fill-rule: evenodd;
}

.surface .outline {
  fill: none;
  stroke: #a9c1ff;
  stroke-width: 2;
  vector-effect: non-scaling-stroke;
}

.handle {
  position: absolute;
  width: var(--target);
  height: var(--target);
  padding: 10px;
  border: 0;
  border-radius: 50%;
  background: none;
  transform: translate(-50%, -50%);
}

.handle::before {
  content: '';
  display: block;
  box-sizing: border-box;
  height: 100%;
  border: 3px solid #fff;
  border-radius: 50%;
  background: rgb(31 63 148 / 45%);
  box-shadow: 0 0 0 2px #1f3f94;
}

.handle.small-mark {
  padding: 17px;
  pointer-events: none;
}

.surface:not(:focus-visible) > .keyboard-mark {
  display: none;
}

.loupe {
  position: absolute;
  width: 104px;
  height: 104px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #33302a;
  box-shadow: 0 2px 10px rgb(0 0 0 / 50%);
  pointer-events: none;
  transform: translate(-50%, -140%);
}

.loupe.below {
  transform: translate(-50%, 40%);
}

.editor > .tools {
  display: flex;
  flex-wrap: wrap;
  padding: 6px 4px 0;
}

.tools > ion-button.button.button.quiet {
  --padding-start: 2px;
  --padding-end: 2px;
  flex: 1 1 0;
  min-width: min-content;
  font-size: 0.76em;
  overflow-wrap: normal;
  text-align: center;
}

.tools .button-text {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 3px;
}

.tools .icon {
  font-size: 1.5em;
}

.magnify {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
  background: none;
  cursor: zoom-in;
}

.editor > .pdf-stage {
  flex: 1 1 0;
  min-height: 240px;
  overflow-y: auto;
  border-block: 1px solid var(--rule);
}
