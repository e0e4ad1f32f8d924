:root {
  color-scheme: light dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
body {
  display: flex;
  justify-content: center;
  gap: 32px;
  margin: 0;
  padding: 16px;
  background: light-dark(#dfe0e6, #0c0c0e);
}
#phone {
  display: flex;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 32px);
  overflow: clip;
  border-radius: 32px;
  box-shadow: 0 8px 40px #0004;
}
/* The app draws its own focus border. */
#phone input {
  outline: none;
}
#panel {
  width: 380px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}
#panel h1 {
  margin: 0;
  font-size: 20px;
}
#panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 10px;
  margin: 10px 0;
  border: 1px solid #8886;
  border-radius: 10px;
}
#panel button,
#panel select {
  padding: 5px 9px;
  font: inherit;
}
#panel .demo {
  width: 100%;
  padding: 12px;
  border: 0;
  border-radius: 10px;
  background: #0761e0;
  color: #fff;
  font-weight: 600;
  cursor: pointer;
}
#panel ul {
  margin: 0;
  padding-left: 18px;
}

/* In a window the size of a phone, the app fills it. */
@media (max-width: 500px) {
  body {
    padding: 0;
  }
  #phone {
    width: 100vw;
    height: 100vh;
    border-radius: 0;
    box-shadow: none;
  }
  #panel {
    display: none;
  }
}
