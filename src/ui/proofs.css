.page-tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(104px, 6rem), 1fr));
  gap: 12px 10px;
  padding: 0;
  list-style: none;
}

.page-tile {
  display: flex;
  flex-direction: column;
  text-align: center;
}

.page-tile > .cluster {
  flex-wrap: nowrap;
  justify-content: space-between;
  gap: 0;
}

.thumbnail {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  margin-bottom: 4px;
  padding: 0;
  overflow: hidden;
  aspect-ratio: 210 / 280;
  border: 1px solid var(--pencil);
  border-radius: var(--corner);
  background: var(--sheet);
  color: var(--pen);
  cursor: pointer;
}

.thumbnail:active {
  opacity: 0.7;
}

.thumbnail > img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.thumbnail > .icon {
  font-size: 2em;
}

.page-number {
  position: absolute;
  top: 0;
  inset-inline-start: 0;
  padding: 1px 8px;
  border-end-end-radius: var(--corner);
  background: var(--pen);
  color: var(--on-pen);
  font-size: 0.8125rem;
  font-weight: 700;
}

.row[data-proof] .row-title {
  font-weight: 400;
}

.row[data-there='true'] > .icon:first-child {
  color: var(--green);
}

.row[data-there='false'] > .icon:first-child {
  color: var(--pencil);
}

.row[data-proof] > ion-button .icon {
  font-size: 1.25em;
}
