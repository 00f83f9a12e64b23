.phone,
.phone body,
.phone #root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
.phone #root {
  display: flex;
}
.phone #root[data-notice]::before {
  content: attr(data-notice);
  margin: auto;
  font: 15px Inter-Regular;
  color: #64748b;
}
.phone * {
  scrollbar-width: none;
}
/* iOS draws no focus ring around a text field. */
.phone :is(input, textarea):focus {
  outline: none;
}

/* react-native-safe-area-context measures the padding of this element. */
.phone body > div[style*='safe-area-inset'] {
  padding: var(--top-inset) 0 var(--bottom-inset) !important;
}

.status-bar,
.home-bar {
  position: fixed;
  z-index: 100001;
  color: light-dark(#0f172a, white);
  pointer-events: none;
}
.status-bar {
  inset: 0 0 auto;
  height: var(--top-inset);
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 32px 0 48px;
  font: 17px Inter-SemiBold;
}
.status-bar[data-compact='true'] {
  padding: 0 8px;
  font-size: 13px;
}
.status-bar-time::before {
  content: attr(data-text);
}
.status-bar-icons {
  display: flex;
  align-items: center;
  gap: 7px;
}
.home-bar {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
}

.share-backdrop {
  position: fixed;
  inset: 0;
  z-index: 100000;
  display: flex;
  align-items: flex-end;
  background: rgb(0 0 0 / 40%);
}
.share-sheet {
  flex: 1;
  min-width: 0;
  display: grid;
  gap: 8px;
  padding: 24px 16px calc(16px + var(--bottom-inset));
  border-radius: 20px 20px 0 0;
  background: light-dark(#f2f2f7, #1c1c1e);
  color: light-dark(black, white);
  font: 17px Inter-Regular;
  overflow-wrap: anywhere;
}
.share-sheet small {
  margin-bottom: 12px;
  opacity: 0.65;
}
.share-sheet button {
  height: 52px;
  border: 0;
  border-radius: 12px;
  background: light-dark(white, #2c2c2e);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.date-picker {
  align-self: center;
  min-height: 36px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: rgb(118 118 128 / 16%);
  font: 17px Inter-Regular;
}
.camera-view {
  flex: 1;
  background: radial-gradient(circle at 40% 35%, #475569, #0b1220 85%);
}

/* The rules below give web-rendered parts the metrics that they have on iOS. */
.phone textarea {
  field-sizing: content;
}
/* React Navigation's header is 64 px high on the web, below a status bar spacer. */
.phone #root div[style*='height: 123px']:has(> div[style*='height: 59px']),
.phone #root div[style*='height: 114px']:has(> div[style*='height: 50px']),
.phone #root div[style*='height: 84px']:has(> div[style*='height: 20px']) {
  height: calc(var(--top-inset) + 44px) !important;
}
.phone div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}
.phone div:has(> input[role='switch']) > div:first-child {
  height: 100%;
  border-radius: 16px !important;
}
.phone div:has(> input[role='switch']) > div:nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  left: 2px;
  margin: 0 !important;
  background: white !important;
}
.phone div:has(> input[role='switch']:checked) > div:nth-child(2) {
  left: 22px;
}
