html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  overflow: hidden;
  color-scheme: light dark;
}

#root {
  display: flex;
}

body * {
  scrollbar-width: none;
}

#sandbox-panel {
  display: none;
}

/* On a wide window the body is the phone's frame, so that sheets and dialogs open inside it. */
@media (min-width: 860px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: light-dark(#dde0e5, #0c0e12);
  }

  body,
  #sandbox-panel {
    height: min(844px, 100% - 40px);
    border-radius: 28px;
  }

  body {
    width: 390px;
    contain: strict;
    box-shadow: 0 0 0 8px light-dark(#303237, #3b4659);
  }

  #sandbox-panel {
    display: block;
    width: 380px;
    border: 0;
  }
}
