@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}

/* A phone draws no scroll bar or input outline, and selects no text on a drag. */
* {
  scrollbar-width: none;
  user-select: none;
}
input,
textarea {
  outline: none;
  user-select: text;
}

/* On a phone, textAlign 'left' and 'right' follow the layout direction. */
[dir='ltr'] {
  --text-start: left;
  --text-end: right;
}
[dir='rtl'] {
  --text-start: right;
  --text-end: left;
}
[style*='text-align: left']:not(input) {
  text-align: var(--text-start, left) !important;
}
[style*='text-align: right']:not(input) {
  text-align: var(--text-end, right) !important;
}

/* On a phone, a list still scrolls from a touch that starts on a pan gesture's view. */
[data-testid='bench-list'] * {
  touch-action: pan-x !important;
}
[role='slider'] {
  touch-action: pan-y !important;
}

/* A phone clips a one-line input at its padding, where a browser would show the next line. */
textarea[rows='1'] {
  white-space: nowrap;
}
