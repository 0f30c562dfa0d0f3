@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}

#app {
  display: flex;
  overflow: hidden;
}

#inbox {
  display: none;
}

/* Text fields draw their own focus state, as they do on a phone. */
input,
textarea {
  outline: none;
}

/* React Navigation's web header leaves room for one button. Native headers shorten the title instead. */
div + div:has(> h1:only-child):has(+ div:last-child button) {
  flex-shrink: 1;
}

div + div:has(> h1:only-child) + div:last-child:has(button) {
  min-width: min-content;
}

@media (min-width: 800px) {
  html {
    color-scheme: light dark;
    background: light-dark(#e4e7ee, #07080c);
  }

  /* The transform makes the body the containing block of sheets and dialogs, which are fixed. */
  body {
    width: 390px;
    margin: 0 auto;
    transform: translateX(-190px);
    outline: 1px solid light-dark(#c9cedb, #2f3443);
  }

  #inbox {
    position: absolute;
    inset: 0 auto 0 calc(100% + 32px);
    display: block;
    width: 348px;
    overflow-y: auto;
    font:
      14px/1.45 system-ui,
      sans-serif;
  }

  #inbox article {
    margin-bottom: 12px;
    padding: 12px 16px;
    border-radius: 10px;
    background: light-dark(#ffffff, #181b24);
  }

  #inbox article > * {
    margin: 4px 0;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }
}
