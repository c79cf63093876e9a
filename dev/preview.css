@font-face {
  font-family: Inter-Regular;
  src: url(/assets/fonts/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter-Medium;
  src: url(/assets/fonts/Inter-Medium.ttf);
}
@font-face {
  font-family: Inter-SemiBold;
  src: url(/assets/fonts/Inter-SemiBold.ttf);
}
@font-face {
  font-family: Inter-Bold;
  src: url(/assets/fonts/Inter-Bold.ttf);
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url(/assets/fonts/Inter-ExtraBold.ttf);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  overflow: hidden;
}
#root * {
  scrollbar-width: none;
}
/*
 * On a phone a covered screen keeps its layout. With the web's `display: none` its list would
 * measure each row as 0 points high, and so render all of them.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
#controls {
  display: none;
}
.loading {
  margin: auto;
  padding: 32px;
  font: 15px sans-serif;
  color: #666;
}

/* On a wide window the body is the phone. Its transform also confines the app's modals to it. */
@media (min-width: 820px) {
  html {
    background: #d9dbe3;
    display: flex;
    align-items: center;
    justify-content: center;
  }
  body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    transform: translateX(-190px);
  }
  #root {
    border-radius: 28px;
    background: #f8f8fa;
    box-shadow: 0 0 0 10px #000;
  }
  #controls {
    display: block;
    position: absolute;
    top: 0;
    left: calc(100% + 40px);
    width: 340px;
    max-height: 100%;
    overflow-y: auto;
  }
}
