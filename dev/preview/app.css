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
input {
  outline: none;
  user-select: text;
}

/* On a phone, textAlign 'left' and 'right' follow the layout direction. */
[dir='rtl'] [style*='text-align: left']:not([dir='rtl'] [dir='ltr'] *, input) {
  text-align: right !important;
}
[dir='rtl'] [style*='text-align: right']:not([dir='rtl'] [dir='ltr'] *, input) {
  text-align: left !important;
}
