.embed {
  display: inline-block;
  max-width: calc(100% - 1px);
  margin: 0.25rem 0;
  color: var(--text);
  font-size: 1rem;
  font-weight: 400;
  white-space: normal;
  vertical-align: top;
}

.embed:not(.embed-image) {
  width: 100%;
  border: 1px solid var(--cardBorder);
  border-radius: 16px;
  background: var(--card);
}

.embed.embed-loading,
.embed.embed-unavailable {
  border: 1px dashed var(--border);
  background: none;
  color: var(--secondaryText);
}

.embed img {
  display: block;
  max-width: 100%;
  border-radius: 12px;
  object-fit: contain;
}

[data-color-scheme='dark'] .inverted-in-dark {
  filter: invert(1) hue-rotate(180deg);
}

.embed-row {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 10px 12px;
  user-select: none;
}

.embed-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 38px;
  height: 38px;
  border-radius: 12px;
  background: var(--mutedFill);
  color: var(--secondaryText);
  font-size: 17px;
}

.embed-audio > .embed-row > .embed-tile {
  border-radius: 50%;
  background: var(--accentFill);
  color: var(--onAccentFill);
}

.embed-note > .embed-row > .embed-tile {
  width: 30px;
  height: 30px;
  border-radius: 10px;
  background: var(--tint);
  color: var(--accent);
  font-size: 15px;
}

.embed-text {
  display: grid;
  line-height: 1.4;
}

.embed-title {
  overflow: hidden;
  font-size: 0.84rem;
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.embed-caption {
  color: var(--markup);
  font-size: 0.72rem;
}

.embed-body {
  padding: 0 14px 8px;
  font-size: 0.92rem;
}

.embed-body :is(p, ul, ol, pre, blockquote, aside) {
  margin: 0 0 0.4rem;
}

.embed-body :is(li, blockquote, aside) > :is(p, ul, ol) {
  margin: 0;
}

.embed-body p {
  white-space: pre-line;
}

.embed-heading {
  font-size: 1rem;
  font-weight: 700;
}

.embed-body :is(ul, ol) {
  padding-left: 1.6rem;
}

.embed-body ::marker {
  color: var(--markup);
}

.embed-body li:has(> .task) {
  list-style: none;
}

.embed-body .checkbox {
  margin-left: calc(-19px - 1.6rem);
  cursor: default;
}

.embed-body blockquote {
  padding-left: 0.8rem;
  border-left: 3px solid var(--accentFill);
  color: var(--secondaryText);
}

.embed-body :is(pre, aside) {
  padding: 0.5rem 0.75rem;
  border-width: 1px;
  border-radius: 12px;
}

.embed-body pre {
  background: var(--mutedFill);
  font: 0.78rem / 1.55 var(--monospace);
  white-space: pre-wrap;
}

.embed-body .callout-title {
  color: var(--calloutColor);
}

.embed-body hr {
  border: 0;
  border-top: 1px solid var(--border);
}
