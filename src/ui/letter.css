.letter > div {
  display: grid;
  gap: 4px;
  padding-block: 10px;
  border-bottom: 1px solid var(--rule);
}

.letter p {
  margin: 0;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
