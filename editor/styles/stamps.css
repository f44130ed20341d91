[data-stamped-line],
.table:has([data-stamped-line]) {
  --stampWidth: 2.9rem;
}

/* A callout draws its box with the same pseudo-element, so there only the fill changes. */
.cm-line:is([aria-current='true'], .revealed-line)::before {
  background: var(--tint);
}

.cm-line:is([aria-current='true'], .revealed-line):not(.callout)::before {
  content: '';
  position: absolute;
  z-index: -1;
  inset: -1px -10px;
  border-radius: 10px;
}

.table:has([data-stamped-line]) {
  padding-right: var(--stampWidth);
}

tr[aria-current='true'] > :is(th, td) {
  background: var(--tint);
}

.stamps {
  position: absolute;
  top: 0;
  right: var(--pageMargin);
}

.stamp {
  position: absolute;
  right: -20px;
  min-width: 64px;
  height: calc(27rem / 17);
  padding: 0 20px 0 0;
  border: 0;
  background: none;
  color: var(--markup);
  font: inherit;
  font-size: 0.7rem;
  font-variant-numeric: tabular-nums;
  text-align: right;
  translate: 0 -50%;
}

.stamp-in-box {
  padding-right: 28px;
}

.stamp:enabled {
  cursor: pointer;
}

.stamp:disabled {
  pointer-events: none;
}

.stamp:active,
.stamp[aria-current='true'] {
  color: var(--accent);
  font-weight: 700;
}
