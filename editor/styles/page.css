/* The colour variables are the names of EditorColorName; the host supplies their values. */
@import './icons.css';
@import './inline.css';
@import './blocks.css';
@import './lists.css';
@import './tables.css';
@import './properties.css';
@import './embeds.css';
@import './stamps.css';

html {
  --spaceWidth: 0.27rem;
  --monospace: ui-monospace, Menlo, 'DejaVu Sans Mono', monospace;
  --pageMargin: max(20px, (100% - 680px) / 2);

  color: var(--text);
  font-family: -apple-system, Inter, system-ui, sans-serif;
  font-size: calc(17px * var(--fontScale, 1));
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

body {
  margin: 0;
}

*,
::before,
::after {
  box-sizing: border-box;
}

::selection {
  background: color-mix(in srgb, var(--accentFill) 28%, transparent);
}

/* `body` raises these above the specificity of CodeMirror's base theme. */
body .cm-editor.cm-focused {
  outline: none;
}

/* The window scrolls, which gives iOS its native scroll indicator and tap-to-top. */
body .cm-editor .cm-scroller {
  padding: 0 var(--pageMargin);
  overflow: clip visible;
  font-family: inherit;
  line-height: calc(27 / 17);
}

body .cm-editor .cm-content {
  min-width: 0;
  min-height: 100vh;
  padding: 16px 0 calc(var(--bottomInset, 0px) + 96px);
  caret-color: var(--accentFill);
  white-space: pre-wrap;
  word-break: keep-all;
  overflow-wrap: anywhere;
}

/* A line sets these variables, not `padding`, so that nested blocks add up. */
body .cm-editor .cm-line {
  position: relative;
  padding-top: calc(var(--spaceAbove, 0px) + var(--calloutAbove, 0px));
  padding-right: calc(
    var(--boxPadding, 0px) + max(var(--calloutPadding, 0px), var(--stampWidth, 0px))
  );
  padding-bottom: calc(var(--spaceBelow, 0px) + var(--calloutBelow, 0px));
  padding-left: calc(var(--indent, 0px) + var(--boxPadding, 0px));
  text-indent: calc(-1 * var(--hang, 0px));
}

:where(.cm-line) * {
  text-indent: 0;
}

.cm-content[contenteditable='true']::before {
  content: attr(aria-placeholder);
  position: absolute;
  color: var(--markup);
  pointer-events: none;
}

.focus-target {
  position: fixed;
  top: 0;
  width: 1px;
  opacity: 0;
  font-size: 1rem;
}

[role='link'],
[role='button'],
[role='checkbox'] {
  cursor: pointer;
}

[role='link']:active,
[role='button']:active {
  opacity: 0.6;
}
