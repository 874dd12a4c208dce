.offered > div {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 16px;
  padding-block: 6px;
  border-bottom: 1px solid var(--rule);
}

.offered dd {
  min-width: 0;
  margin-inline-start: auto;
  text-align: end;
}

.offered.left-out dd {
  color: var(--pencil);
  font-weight: 400;
  text-decoration: line-through;
}
