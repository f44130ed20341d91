/* At large text sizes a heading stays a fixed step above the body, so that its words still fit. */
.heading {
  --spaceAbove: 0.45rem;
  --spaceBelow: 0.15rem;

  font-weight: 700;
  line-height: 1.3;
  letter-spacing: -0.012em;
}

.heading-1 {
  font-size: min(1.6rem, 1rem + 13px);
}

.heading-2 {
  font-size: min(1.27rem, 1rem + 6px);
}

.heading-3 {
  font-size: min(1.12rem, 1rem + 3px);
}

.heading-5 {
  font-size: 0.94rem;
}

.heading-6 {
  color: var(--secondaryText);
  font-size: 0.88rem;
}

.blank:not(.source-box, [data-stamped-line]) {
  line-height: 0.85rem;
}

.rule {
  background: linear-gradient(var(--border), var(--border)) center / 100% 1px no-repeat content-box;
}

.rule .markup {
  color: transparent;
}

.quote {
  background: var(--bars);
  color: var(--secondaryText);
}

/* The white space and quote markers that start a line, sized to the indentation they stand for. */
.lead {
  display: inline-block;
  overflow: hidden;
  white-space: pre;
  vertical-align: top;
  tab-size: 2;
}

.lead:not(.markup) {
  color: transparent;
}

.lead.markup {
  padding-left: 4px;
  font-size: 0.7em;
  line-height: calc(27 / 17 / 0.7);
}

.source-box::after,
.callout::before,
.table-row::after {
  content: '';
  position: absolute;
  z-index: -1;
}

.source-box::after,
.table-row::after {
  inset: var(--calloutAbove, 0) var(--calloutPadding, 0) var(--calloutBelow, 0) var(--indent, 0);
}

.source-box {
  --boxPadding: 0.8rem;

  color: var(--text);
  font-family: var(--monospace);
  font-size: 0.82rem;
}

.source-box::after {
  background: var(--mutedFill);
}

.source-box-first {
  --spaceAbove: 0.5rem;
}

.source-box-last {
  --spaceBelow: 0.4rem;
}

.callout {
  --calloutPadding: 0.85rem;
}

.callout::before,
.embed-body aside {
  border: solid color-mix(in srgb, var(--calloutColor) 22%, transparent);
  background: color-mix(in srgb, var(--calloutColor) 7%, var(--card));
}

.callout::before {
  inset: 0 0 0 var(--calloutOffset);
  border-width: 0 1px;
}

.callout-first {
  --calloutAbove: 0.65rem;
}

.callout-last {
  --calloutBelow: 0.65rem;
}

.source-box-first::after,
.callout-first::before,
.table-row.table-row-first::after {
  border-top-width: 1px;
  border-top-left-radius: 12px;
  border-top-right-radius: 12px;
}

.source-box-last::after,
.callout-last::before,
.table-row.table-row-last::after {
  border-bottom-width: 1px;
  border-bottom-right-radius: 12px;
  border-bottom-left-radius: 12px;
}

.callout-title {
  font-weight: 600;
}

.callout-title[role='button'] {
  padding: 12px 0;
}

.callout-title .icon {
  margin-right: 0.45em;
}

.math .katex {
  font-size: 1.1em;
}

.math-display {
  display: inline-block;
  width: calc(100% - 1px);
  overflow: auto hidden;
  vertical-align: top;
}

.math-display .katex-display {
  margin: 0.5rem 0;
}
