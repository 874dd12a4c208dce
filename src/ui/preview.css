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
