@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  background: #2b2a29;
  font-family: Roboto, system-ui, sans-serif;
}

#phone {
  display: flex;
  height: 100vh;
  overflow: hidden;
}

#phone svg text {
  font-family: Roboto, system-ui, sans-serif;
}

#simulator {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  max-width: 380px;
  padding: 16px;
  color: #fff;
}

#simulator h1,
#simulator p {
  grid-column: span 2;
  margin: 0 0 8px;
}

#simulator button {
  min-height: 44px;
  font: inherit;
}

/* A window of phone or tablet size shows the app full-screen, with the controls below it. */
@media (min-width: 900px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    min-height: 100vh;
  }

  #phone {
    width: 390px;
    max-height: 844px;
    border-radius: 16px;
  }
}
