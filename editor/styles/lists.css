/* Each marker and the plain space after it fill one level of indentation. */
.bullet,
.list-number,
.checkbox {
  position: relative;
  display: inline-block;
  width: calc(var(--width, 1.75rem) - var(--spaceWidth));
  white-space: pre;
}

.list-number {
  padding-right: 0.2rem;
  color: var(--markup);
  font-variant-numeric: tabular-nums;
  text-align: center;
}

.bullet,
.checkbox {
  color: transparent;
}

.bullet::before {
  content: '';
  position: absolute;
  top: calc(50% - 0.16rem);
  left: 0.43rem;
  width: 0.34rem;
  height: 0.34rem;
  border-radius: 50%;
  background: var(--accentFill);
}

/* The padding widens the touch target to 44 pt, into the page margin. */
.checkbox {
  box-sizing: content-box;
  height: calc(27rem / 17);
  margin-left: -19px;
  padding-left: 19px;
  font-size: 0.5rem;
  vertical-align: top;
}

.checkbox::before,
.checkbox[aria-checked='true']::after {
  content: '';
  position: absolute;
  top: calc(50% - 0.6rem);
  left: 19px;
  width: 1.2rem;
  height: 1.2rem;
}

.checkbox::before {
  border: 1.5px solid var(--outline);
  border-radius: 0.36rem;
}

.checkbox[aria-checked='true']::before {
  border: 0;
  background: var(--accentFill);
}

.checkbox[aria-checked='true']::after {
  background: var(--onAccentFill);
  mask: url('lucide-static/icons/check.svg') center / 78% no-repeat;
}

.checkbox:active::before {
  scale: 0.92;
}

.task-line {
  --spaceAbove: 0.12rem;
  --spaceBelow: 0.12rem;
}
