.known > div {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 16px;
  padding-block: 6px;
  border-bottom: 1px solid var(--rule);
}

.known dd {
  min-width: 0;
  margin-inline-start: auto;
  text-align: end;
}

.known-block {
  display: flex;
  flex-direction: column;
  align-self: stretch;
}

.known-heading {
  padding-top: 4px;
  font-weight: 700;
}

.known-names {
  display: block;
  font-weight: 600;
}

.review-replies {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 9.5rem), 1fr));
  gap: 8px;
}

.newer {
  align-self: stretch;
  padding-top: 8px;
  border-top: 1px solid rgb(var(--ion-text-color-rgb), 0.15);
}

.notice.warning .known {
  --rule: rgb(var(--ion-text-color-rgb), 0.15);
}
