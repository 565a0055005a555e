@font-face {
  font-family: NotoSans-Regular;
  src: url('../assets/fonts/NotoSans-Regular.ttf');
}

@font-face {
  font-family: NotoSans-Medium;
  src: url('../assets/fonts/NotoSans-Medium.ttf');
}

@font-face {
  font-family: NotoSans-SemiBold;
  src: url('../assets/fonts/NotoSans-SemiBold.ttf');
}

@font-face {
  font-family: NotoSans-Bold;
  src: url('../assets/fonts/NotoSans-Bold.ttf');
}

* {
  scrollbar-width: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* The app draws its own focus border. */
input:focus {
  outline: none;
}

/* In a desktop window, the body is a phone-width column. */
@media (min-width: 600px) and (pointer: fine),
  (min-width: 600px) and (pointer: none) {
  html {
    display: flex;
    background: #8c938b;
  }

  body {
    width: 390px;
    max-height: 844px;
    margin: auto;
    border-radius: 24px;
    box-shadow: 0 12px 48px #0004;
    /* Makes the body the containing block of fixed-position modals. */
    transform: translateZ(0);
  }
}
