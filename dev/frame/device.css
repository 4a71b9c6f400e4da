@import '@fontsource-variable/inter';

html,
body,
#root {
  display: flex;
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: clip;
}

/* Inter stands in for the system font. A phone selects no interface text. */
#root * {
  font-family: 'Inter Variable', sans-serif;
  -webkit-font-smoothing: antialiased;
}

#root {
  position: fixed;
  user-select: none;
}

/* On a phone, an icon in a row keeps its size. */
#root svg {
  flex-shrink: 0;
}

/* Unlike a phone, a browser scrolls a box with hidden overflow to a focused child. */
[data-testid^='ink-canvas'] {
  overflow: clip !important;
}

/* Safe-area insets (top, right, bottom, left) of a device of the window's size. */
:root {
  --safe-area-insets: 47px 0 34px 0;
}

@media (max-height: 700px) {
  :root {
    --safe-area-insets: 20px 0 0 0;
  }
}

@media (min-width: 700px) {
  :root {
    --safe-area-insets: 24px 0 20px 0;
  }
}

@media (min-width: 700px) and (max-height: 500px) {
  :root {
    --safe-area-insets: 0 47px 21px 47px;
  }
}

/* A page cannot set env(safe-area-inset-*), so override the padding that uses it. */
[style*='safe-area-inset'] {
  padding: var(--safe-area-insets) !important;
}

body:has(.device-frame) {
  background: #dbe2ea;
}

.device-frame {
  position: absolute;
  top: 50%;
  left: 50%;
  border: 10px solid #0f172a;
  border-radius: 48px;
  box-shadow: 0 24px 60px #0f172a40;
  translate: -50% -50%;
}

.system-settings {
  width: 240px;
  padding: 4px 24px 24px;
  border: 0;
  border-radius: 16px;
  font-family: 'Inter Variable', sans-serif;
}

.system-settings label {
  display: flex;
  justify-content: space-between;
  margin-bottom: 16px;
  text-transform: capitalize;
}
