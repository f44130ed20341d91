/* A table away from the selection: a widget that scrolls sideways. */
.table {
  padding: 0.25rem 0;
  white-space: normal;
}

.cm-line > .table {
  display: inline-block;
  width: calc(100% - 1px);
  vertical-align: top;
}

.table-scroller {
  overflow-x: auto;
  border: 1px solid var(--border);
  border-radius: 12px;
}

.table table {
  min-width: 100%;
  border-collapse: collapse;
  color: var(--text);
  font-size: 0.88rem;
  line-height: 1.45;
}

.table th,
.table td {
  padding: 0.42rem 0.7rem;
  vertical-align: top;
}

.table th {
  background: var(--mutedFill);
  font-weight: 600;
}

.table tr + tr {
  border-top: 1px solid var(--divider);
}

/* Many columns scroll instead of getting narrow. */
.cell-short {
  height: 2.1rem;
  white-space: nowrap;
}

.cell-long {
  min-width: 9.5rem;
}

tr:has(> :nth-child(4)) > .cell-long {
  min-width: 15rem;
}

/* A table under edit: its source text, laid out in columns. */
.table-row {
  --spaceAbove: 0.36rem;
  --spaceBelow: 0.36rem;
  --boxPadding: 0.25rem;

  font-size: 0.88rem;
}

.table-editor {
  /* If the rows' negative z-index leaves the scroller, WebKit stops painting the other lines. */
  isolation: isolate;
  overflow: auto hidden;
}

.table-editor .table-row {
  /* Three columns fit a phone; each further one widens the row. */
  min-width: calc(var(--columnCount) * 9rem - 7.5rem);
}

.table-row::after {
  border: solid var(--border);
  border-width: 0 1px 1px;
}

.table-row:not(.table-row-last)::after {
  border-bottom-color: var(--divider);
}

.table-header {
  font-weight: 600;
}

.table-header::after {
  background: var(--mutedFill);
}

.table-delimiter {
  --spaceAbove: 0px;
  --spaceBelow: 0px;

  line-height: 1.2;
}

/* Outside `.table-editor`, cells that do not fit continue on a second row of the same line. */
.table-cell {
  display: inline-block;
  width: calc((100% - 1px) / var(--columnCount));
  min-width: 4.6rem;
  padding: 0 0.2rem 0 0.5rem;
  text-indent: -0.5rem;
  vertical-align: top;
}

.table-markup {
  color: var(--outline);
  font-weight: 300;
}

.table-delimiter .table-cell {
  overflow: hidden;
  white-space: pre;
}
