@font-face {
  font-family: 'Barlow-Medium';
  src: url('../../src/assets/fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: 'Barlow-Bold';
  src: url('../../src/assets/fonts/Barlow-Bold.ttf');
}
@font-face {
  font-family: 'BarlowCondensed-Bold';
  src: url('../../src/assets/fonts/BarlowCondensed-Bold.ttf');
}
@font-face {
  font-family: 'BarlowCondensed-ExtraBold';
  src: url('../../src/assets/fonts/BarlowCondensed-ExtraBold.ttf');
}
