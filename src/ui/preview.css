.pdf-pages {
  display: grid;
  gap: 12px;
  overflow-x: auto;
}

.pdf-pages.enlarged {
  grid-template-columns: 230%;
}

/* White in the dark theme too: it is paper. */
.pdf-page {
  aspect-ratio: 210 / 297;
  border: 1px solid var(--pencil);
  background: #fff;
}

.pdf-page canvas {
  display: block;
  width: 100%;
}

.notice.box-notes {
  display: block;
}

.box-notes summary {
  margin-block: -12px;
  padding-block: 12px;
  font-weight: 700;
  cursor: pointer;
}

.box-notes[open] summary {
  margin-bottom: 0;
}

.signature-pad {
  display: block;
  width: 100%;
  height: 200px;
  border-radius: var(--corner);
  outline: 2px solid var(--pen);
  background: #fff linear-gradient(#8a8578, #8a8578) no-repeat 50% 75% / 88% 1px;
}

/* What to do on the chosen route hangs below its option. */
.route-details {
  margin: 0 0 8px;
  margin-inline-start: 23px;
  padding-block: 4px;
  padding-inline-start: 14px;
  border-inline-start: 2px solid var(--pen);
}

.option .route-tag {
  display: block;
  font-size: 0.8125rem;
}

.joined-lists > ion-list + ion-list {
  border-top: 0;
}
