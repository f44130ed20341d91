.properties {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  align-items: center;
  padding: 2px 0 0.55rem;
  color: var(--secondaryText);
  font-size: min(0.77rem, 26px);
  line-height: 1.4;
  white-space: normal;
  user-select: none;
}

.properties-toggle {
  margin: -8px 0;
  padding: 13px 4px 13px 0;
  color: var(--markup);
  font-weight: 500;
}

.properties .chip,
.properties .tag {
  max-width: 100%;
  padding: 0.32em 0.85em;
  border: 1px solid transparent;
  border-radius: 1.1em;
  font-size: inherit;
  line-height: inherit;
}

.properties .chip {
  border-color: var(--border);
  color: var(--text);
}

/* Only a chip with several links wraps, so that each of them can be tapped. */
.chip:not(:has(.link ~ .link)) {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.chip-name {
  color: var(--markup);
}
