.strong {
  font-weight: 700;
}

.emphasis {
  font-style: italic;
}

.strikethrough,
.task-completed {
  color: var(--markup);
  text-decoration: line-through;
  text-decoration-thickness: 1px;
}

.markup {
  color: var(--markup);
  font-weight: 400;
  font-style: normal;
}

.comment {
  color: var(--markup);
  font-style: italic;
}

.block-id {
  font-size: 0.76rem;
}

.inline-code,
.highlight,
.tag,
.find-match,
.revealed-text {
  border-radius: 0.3rem;
  box-decoration-break: clone;
}

.inline-code,
.math-source,
.html {
  font-family: var(--monospace);
  font-size: 0.86em;
  line-height: 1;
}

.inline-code {
  padding: 0.15em 0.25em;
  background: var(--mutedFill);
}

.math-source {
  color: var(--purple);
}

.html {
  color: var(--markup);
}

.highlight {
  padding: 0.1em;
  background: color-mix(in srgb, var(--highlightColor) 26%, transparent);
}

.link {
  color: var(--accent);
  text-underline-offset: 0.22em;
}

.link-external {
  text-decoration-line: underline;
  text-decoration-color: color-mix(in srgb, var(--accent) 45%, transparent);
  text-decoration-thickness: 1px;
}

.link-unresolved {
  color: var(--markup);
  text-decoration-line: underline;
  text-decoration-style: dashed;
  text-decoration-thickness: 1px;
}

.tag {
  padding: 0.18em 0.55em;
  border-radius: 1em;
  background: var(--tint);
  color: var(--accent);
  font-size: 0.88em;
  font-weight: 500;
  line-height: 1;
}

.footnote-reference {
  color: var(--accent);
  font-size: 0.72em;
  line-height: 0;
  vertical-align: 0.45em;
}

.footnote-text {
  color: var(--secondaryText);
  font-size: 0.85em;
}

.find-match {
  background: var(--searchHighlight);
}

.revealed-text {
  background: var(--searchHighlight);
  box-shadow: 0 0 0 1.5px var(--accentFill);
  color: var(--text);
}

.token-keyword {
  color: var(--purple);
}

.token-string {
  color: var(--green);
}

.token-constant {
  color: var(--orange);
}

.token-type {
  color: var(--cyan);
}

.token-name {
  color: var(--blue);
}

.token-tag {
  color: var(--red);
}
