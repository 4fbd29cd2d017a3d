html,
body,
#phone,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  font:
    14px IBMPlexSans-Regular,
    sans-serif;
}

#phone,
#root {
  position: relative;
  display: flex;
  flex-direction: column;
}

#mouse-help {
  display: none;
}

.snackbar {
  position: absolute;
  inset-inline: 12px;
  display: flex;
  align-items: center;
  max-width: 440px;
  min-height: 48px;
  margin-inline: auto;
  border-radius: 8px;
  box-shadow: 0 2px 8px rgb(0 0 0 / 30%);
  pointer-events: none;
}

.snackbar span {
  flex: 1;
  padding: 12px 16px;
}

.snackbar button {
  min-height: 48px;
  padding-inline: 16px;
  border: 0;
  background: none;
  font: 14px IBMPlexSans-SemiBold;
  cursor: pointer;
  pointer-events: auto;
}

/* On a desktop with a mouse, the app sits in a phone-sized frame. */
@media (pointer: fine) and (min-width: 900px) {
  body {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: 20px;
    background: #1b2221;
    color: #b4c0bc;
  }

  #phone {
    width: 390px;
    height: min(844px, 100% - 72px);
    border-radius: 24px;
    box-shadow: 0 0 0 8px #363d3c;
  }

  #mouse-help {
    display: block;
  }
}
