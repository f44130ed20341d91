.icon,
[aria-expanded]::after {
  display: inline-block;
  width: 1.05em;
  height: 1.05em;
  background: currentColor;
  vertical-align: -0.15em;
  mask: var(--icon) center / contain no-repeat;
}

[aria-expanded]::after {
  --icon: url('lucide-static/icons/chevron-right.svg');

  content: '';
  margin-left: 0.2em;
}

[aria-expanded='true']::after {
  rotate: 90deg;
}

.icon-bug {
  --icon: url('lucide-static/icons/bug.svg');
}

.icon-check {
  --icon: url('lucide-static/icons/check.svg');
}

.icon-circle-check {
  --icon: url('lucide-static/icons/circle-check.svg');
}

.icon-circle-question-mark {
  --icon: url('lucide-static/icons/circle-question-mark.svg');
}

.icon-clipboard-list {
  --icon: url('lucide-static/icons/clipboard-list.svg');
}

.icon-cloud-off {
  --icon: url('lucide-static/icons/cloud-off.svg');
}

.icon-file {
  --icon: url('lucide-static/icons/file.svg');
}

.icon-file-text {
  --icon: url('lucide-static/icons/file-text.svg');
}

.icon-file-x {
  --icon: url('lucide-static/icons/file-x.svg');
}

.icon-flame {
  --icon: url('lucide-static/icons/flame.svg');
}

.icon-info {
  --icon: url('lucide-static/icons/info.svg');
}

.icon-list {
  --icon: url('lucide-static/icons/list.svg');
}

.icon-paperclip {
  --icon: url('lucide-static/icons/paperclip.svg');
}

.icon-pencil {
  --icon: url('lucide-static/icons/pencil.svg');
}

.icon-play {
  --icon: url('lucide-static/icons/play.svg');
}

.icon-quote {
  --icon: url('lucide-static/icons/quote.svg');
}

.icon-triangle-alert {
  --icon: url('lucide-static/icons/triangle-alert.svg');
}

.icon-x {
  --icon: url('lucide-static/icons/x.svg');
}

.icon-zap {
  --icon: url('lucide-static/icons/zap.svg');
}
