html {
  background: #0f1115;
  color-scheme: dark;
}

/* A phone's text field has no focus ring. */
input,
textarea {
  outline: none;
}

.stage {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #2a2d36;
}

.phone {
  width: 390px;
  height: min(844px, 100vh - 56px);
  padding-block: 12px;
  border: 8px solid #000;
  border-radius: 36px;
  background: #0f1115;
}

.control-panel {
  box-sizing: border-box;
  width: 300px;
  max-height: 100vh;
  padding: 20px;
  overflow-y: auto;
  color: #fff;
  font:
    13px/1.4 system-ui,
    sans-serif;
}

.control-panel h1 {
  margin: 0;
  font-size: 20px;
}

.control-panel h2 {
  margin: 16px 0 6px;
  font-size: 13px;
}

.control-panel p,
.control-panel h2 {
  color: #b4bfd0;
}

.control-panel button {
  margin: 0 6px 6px 0;
  padding: 7px 10px;
  border: 1px solid #ffffff26;
  border-radius: 10px;
  background: #17191f;
  font: inherit;
  cursor: pointer;
}

.control-panel button:hover {
  border-color: #22d3ee;
}

.control-panel output {
  position: sticky;
  bottom: 0;
  display: block;
  min-height: 1.4em;
  margin-top: 12px;
  background: #2a2d36;
  color: #22d3ee;
}

.control-drawer {
  position: fixed;
  inset: 0 0 0 auto;
  z-index: 10000;
  display: flex;
  align-items: center;
  pointer-events: none;
}

.control-drawer > * {
  background: #2a2d36;
  pointer-events: auto;
}

.control-drawer .control-panel {
  height: 100vh;
}

.drawer-handle {
  width: 10px;
  height: 56px;
  padding: 0;
  border: 0;
  border-radius: 6px 0 0 6px;
  background: #3a4050;
  cursor: pointer;
}
