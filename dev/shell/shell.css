.workbench {
  color-scheme: light dark;
  --ground: light-dark(#f3f4f5, #131517);
  --text: light-dark(#191c1f, #e4e6e8);
  --line: light-dark(#cdd2d6, #41474d);
  --primary: light-dark(#b53d00, #ff9760);
  --on-primary: light-dark(#ffffff, #3a1300);

  position: fixed;
  inset: 0;
  display: flex;
  color: var(--text);
  background: light-dark(#d5d9dd, #2b2f33);
  font:
    15px BarlowRegular,
    system-ui,
    sans-serif;
}

.phone {
  flex: 1;
  display: flex;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
  background: var(--ground);
}

.status-bar,
.navigation-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 16px;
}
.status-bar {
  height: 24px;
  font-size: 12px;
}
.navigation-bar {
  height: 28px;
}
.status-bar button,
.navigation-bar button,
.launcher button,
.page button {
  border: 0;
  color: inherit;
  background: none;
  font: inherit;
  cursor: pointer;
}
.status-bar button {
  color: light-dark(#b3132b, #ffb3b5);
  text-decoration: underline;
}
.navigation-bar button {
  flex: 1;
  height: 100%;
}

.display {
  overflow: clip;
  position: relative;
  flex: 1;
}
.layer {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
}
.rookgate[inert] {
  visibility: hidden;
}

.launcher {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  align-content: start;
  gap: 24px 4px;
  padding: 32px 12px;
  overflow-y: auto;
  color: white;
  background: linear-gradient(160deg, #4a5f70, #1c2730);
}
.launcher img {
  width: 52px;
  height: 52px;
}
.launcher span {
  display: block;
  overflow: hidden;
  font-size: 13px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.page {
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 24px;
  text-align: center;
  background: var(--ground);
}
.page img {
  width: 72px;
}
.page h1,
.page p {
  margin: 0;
}
.page h1 {
  font:
    30px BarlowNarrow,
    system-ui,
    sans-serif;
}
.page button {
  flex: none;
  width: min(100%, 400px);
  height: 48px;
  border-radius: 8px;
  color: var(--primary);
  font-family: BarlowSemiBold, system-ui, sans-serif;
}
.page button.primary {
  color: var(--on-primary);
  background: var(--primary);
}
.overlay img,
.overlay .primary {
  margin-top: auto;
}
.toggle {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-height: 32px;
  cursor: pointer;
}

.panel {
  display: none;
  position: absolute;
  inset: 0 0 28px;
  padding: 16px;
  overflow-y: auto;
  background: var(--ground);
}
.panel h2,
.panel p {
  margin: 0 0 8px;
}
.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 6px;
  margin: 0 0 12px;
  border: 1px solid var(--line);
  border-radius: 8px;
}
.panel button,
.panel select {
  min-height: 32px;
  font: inherit;
}
[data-panel="true"] .panel {
  display: block;
}

@media (min-width: 500px) and (min-height: 500px) {
  [data-framed="true"] {
    align-items: center;
    justify-content: center;
    gap: 24px;
  }
  [data-framed="true"] .phone {
    flex: none;
    width: 392px;
    height: min(850px, 100vh - 32px);
    border: 8px solid #0b0c0d;
    border-radius: 28px;
  }
}

@media (min-width: 760px) and (min-height: 500px) {
  [data-framed="true"] .panel {
    display: block;
    position: static;
    box-sizing: border-box;
    width: 320px;
    max-height: calc(100vh - 16px);
    border-radius: 8px;
  }
  [data-framed="true"] .panel-toggle {
    visibility: hidden;
  }
}
