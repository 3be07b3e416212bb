.preview-page {
  display: flex;
  flex: 1;
  justify-content: center;
  align-items: center;
  gap: 40px;
  padding: 0 24px;
  background: light-dark(#e8ecf4, #0b1120);
  color: var(--system-text);
  color-scheme: light dark;
  font: 14px/20px var(--preview-font);
}
.preview-phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #05070c;
  border-radius: 56px;
  background: #05070c;
  box-shadow:
    0 0 0 2px #4b5563,
    0 24px 60px #11182744;
}
.preview-panels {
  display: grid;
  flex: 0 1 660px;
  grid-template-columns: repeat(auto-fit, minmax(270px, 1fr));
  gap: 12px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  & header {
    grid-column: 1 / -1;
  }
  & h1 {
    margin: 0;
    font-size: 26px;
    line-height: 36px;
    letter-spacing: -0.6px;
  }
  & h2 {
    margin: 0;
    font-size: 15px;
  }
  & p {
    margin: 4px 0 8px;
    color: light-dark(#4b5563, #d1d5db);
  }
  & a {
    color: var(--system-tint);
  }
  & code {
    color: var(--system-text);
    font-weight: 700;
    user-select: all;
  }
  & section {
    padding: 16px;
    border-radius: 16px;
    background: light-dark(#fff, #1f2937);
  }
  & label {
    display: flex;
    justify-content: space-between;
    align-items: center;
    margin-top: 6px;
  }
  & :is(input, select, button) {
    box-sizing: border-box;
    padding: 6px 10px;
    border: 0;
    border-radius: 8px;
    background: light-dark(#f3f4f6, #374151);
    color: inherit;
    font: inherit;
    text-align: left;
  }
  & :is(input, select) {
    width: 150px;
  }
  & :is(button:enabled, summary) {
    cursor: pointer;
  }
  & ul {
    margin: 0;
    padding: 0;
    list-style: none;
  }
  & li {
    margin-top: 6px;
    overflow-wrap: anywhere;
    white-space: pre-line;
  }
}
.preview-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 12px;
  & button:enabled {
    background: #2563eb;
    color: #fff;
  }
  & button:disabled {
    opacity: 0.6;
  }
}
