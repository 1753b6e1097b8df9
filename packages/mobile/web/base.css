/* The app's fonts, under the family names the phones give them. */

@font-face {
  font-family: Inter-Regular;
  src: url(../src/assets/fonts/Inter-Regular.ttf);
  font-weight: 100 900;
}
@font-face {
  font-family: Inter-Medium;
  src: url(../src/assets/fonts/Inter-Medium.ttf);
  font-weight: 100 900;
}
@font-face {
  font-family: Inter-SemiBold;
  src: url(../src/assets/fonts/Inter-SemiBold.ttf);
  font-weight: 100 900;
}
@font-face {
  font-family: Inter-Bold;
  src: url(../src/assets/fonts/Inter-Bold.ttf);
  font-weight: 100 900;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
}

.app {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}
