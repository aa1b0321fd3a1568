@import './fonts.css';

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  background: #cfc9b6;
  color: #16150f;
  font:
    15px Barlow-Medium,
    sans-serif;
}
iframe {
  width: 390px;
  height: min(800px, 100dvh - 64px);
  border: solid #16150f;
  border-width: 24px 10px;
  border-radius: 36px;
  background: #f3eee2;
}
aside {
  box-sizing: border-box;
  width: 320px;
  max-height: calc(100dvh - 16px);
  overflow: auto;
  padding: 4px 20px 20px;
  border: 2px solid #16150f;
  border-radius: 8px;
  background: #fcfaf3;
  box-shadow: 3px 3px 0 #16150f;
}
h2 {
  margin: 16px 0 4px;
  font: 20px BarlowCondensed-ExtraBold;
  text-transform: uppercase;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
}
select {
  font: inherit;
}

@media (max-width: 780px) {
  aside {
    display: none;
  }
}

@media (max-width: 500px) {
  iframe {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
}
