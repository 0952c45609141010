@font-face {
  font-family: MaterialDesignIcons;
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  background: #dfe5ea;
}

body,
svg text {
  font-family: Roboto, sans-serif;
}

/* The body is the phone's screen. Its transform confines modals to it. */
body {
  height: 100dvh;
  margin: 0;
  transform: translateZ(0);
}

#root,
main {
  display: flex;
  flex-direction: column;
  height: 100%;
}

main {
  overflow: hidden;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

aside {
  display: none;
}

@media (min-width: 760px) {
  body {
    width: 390px;
    height: min(844px, 100dvh);
    margin-left: calc(50vw - 345px);
  }

  aside {
    position: fixed;
    top: 24px;
    left: 414px;
    display: grid;
    gap: 12px;
    width: 276px;
    font-size: 14px;
  }

  aside select,
  aside input[type='file'] {
    display: block;
    width: 100%;
    margin-top: 4px;
  }
}

.date-time-input {
  padding: 12px;
  font: inherit;
}
