.routes {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  grid-template-rows: auto 1fr;
  gap: 0 12px;
}

.route {
  position: relative;
  display: grid;
  grid-row: span 2;
  grid-template-columns: minmax(0, 1fr);
  grid-template-rows: auto 1fr;
  border: 2px solid var(--rule);
  border-radius: var(--corner);
}

.route[data-chosen] {
  border-color: var(--pen);
  background: var(--sheet);
}

.route-or {
  position: absolute;
  z-index: 1;
  inset-block-start: 6rem;
  inset-inline-start: -2.5rem;
  width: fit-content;
  max-width: calc(5rem - 16px);
  margin-inline: auto;
  inset-inline-end: calc(100% - 2.5rem + 16px);
  padding: 4px 8px;
  border: 1px solid var(--rule);
  border-radius: 1rem;
  background: var(--paper);
  font-size: 0.875rem;
  font-style: italic;
  pointer-events: none;
}

.route-pick {
  display: block;
  padding: 10px 10px 4px;
  cursor: pointer;
}

.route-pick:active,
.route-part:active {
  background: var(--pressed);
}

.route-total {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 2rem;
  font-size: min(1.3rem, 4.9vw);
  white-space: nowrap;
}

.route-total input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--pen);
}

.route-bar {
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  height: 9.5rem;
  margin-top: 8px;
  padding-inline: 18%;
  border-bottom: 2px solid var(--ink);
}

.routes[data-empty] .route-bar {
  height: 0;
}

.routes[data-empty] .route-or {
  inset-block-start: 3rem;
}

.route-bar > span {
  min-height: 4px;
  border-top: 2px solid var(--paper);
}

.routes [data-benefit] {
  background: var(--pen);
}

.routes [data-benefit='kinderzuschlag'] {
  background: var(--green);
}

.routes [data-benefit='unterhaltsvorschuss'] {
  background: var(--margin);
}

/* Hatched, since it is the same on both routes. */
.routes [data-benefit='kindergeld'] {
  background: repeating-linear-gradient(135deg, var(--pencil) 0 1px, var(--rule) 1px 6px);
}

.route-part {
  display: grid;
  grid-template-columns: 12px minmax(0, 1fr);
  align-items: baseline;
  gap: 0 6px;
  width: 100%;
  min-height: 44px;
  padding: 6px 8px 6px 10px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 0.9rem;
  line-height: 1.3;
  text-align: start;
}

.route-key {
  height: 12px;
}

.route-name {
  justify-self: start;
  color: var(--pen);
  text-decoration: underline dotted;
  text-underline-offset: 3px;
  hyphens: manual;
  text-align: -webkit-match-parent;
  text-align: match-parent;
}

.route-meaning {
  grid-column: 2;
  overflow-wrap: break-word;
}

.route-amount {
  grid-column: 2;
  font-weight: 600;
}

/* Large text on a narrow screen: no name would fit into half of it. */
@container (max-width: 12em) {
  .routes {
    grid-auto-flow: row;
    grid-template-rows: none;
    gap: 2.5rem;
  }

  .route {
    grid-row: auto;
  }

  .routes .route > .route-or {
    inset-block-start: -2.1rem;
    inset-inline: 0;
  }

  .route-total {
    font-size: 1.1rem;
  }

  .route-bar {
    height: 4rem;
  }
}

.working > div {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 12px;
  padding-block: 6px;
  border-bottom: 1px solid var(--rule);
}

.working dt {
  display: flex;
  flex: 1 1 7em;
  flex-direction: column;
  align-items: flex-start;
  min-width: 0;
}

.working dd {
  margin-inline-start: auto;
  color: var(--pen);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.working > .working-result {
  border-bottom: 3px double var(--ink);
  font-weight: 700;
}
