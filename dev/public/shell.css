.shell {
  color-scheme: light dark;
  background: light-dark(#dbe3ee, #06090d);
  color: light-dark(#0f172a, #f8fafc);
  font: 14px/20px Inter-Regular;
}
.shell body {
  margin: 0;
}
.shell main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 48px;
  padding: 24px;
}

.bezel {
  --edge: 12px;
  --radius: 66px;
  position: relative;
  padding: var(--edge);
  border-radius: var(--radius);
  background: #0b0d10;
  box-shadow:
    0 0 0 2px #5b6573,
    0 24px 60px rgb(15 23 42 / 35%);
  overflow: hidden;
}
.bezel iframe {
  display: block;
  border: 0;
}
.bezel::before {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1;
  border: solid #0b0d10;
  border-width: var(--edge);
  border-radius: var(--radius);
  pointer-events: none;
}
.bezel::after {
  content: '';
  position: absolute;
  top: 23px;
  left: calc(50% - 60px);
  width: 120px;
  height: 34px;
  border-radius: 17px;
  background: #0b0d10;
  pointer-events: none;
}
.bezel[data-compact='true'] {
  --edge: 64px 14px;
  --radius: 48px;
}
.bezel[data-compact='true']::before {
  display: none;
}
.bezel[data-compact='true']::after {
  top: 30px;
  left: calc(50% - 26px);
  width: 52px;
  height: 6px;
  background: #2a303a;
}

.panel {
  display: grid;
  gap: 12px;
  width: 400px;
}
.panel h1 {
  margin: 0;
  font: 22px/30px Inter-ExtraBold;
}
.panel h2 {
  width: 100%;
  margin: 0;
  font: 12px/18px Inter-ExtraBold;
  letter-spacing: 0.8px;
  text-transform: uppercase;
  color: light-dark(#5b6b82, #94a3b8);
}
.panel section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  padding: 12px 16px 16px;
  border-radius: 16px;
  background: light-dark(white, #182230);
}
.panel label {
  display: flex;
  align-items: center;
  gap: 6px;
  min-width: 170px;
}
.panel :is(button, select, a) {
  padding: 6px 12px;
  border: 0;
  border-radius: 10px;
  background: light-dark(#e6f1ff, #12382f);
  color: light-dark(#0a66d0, #00e592);
  font: 13px/18px Inter-SemiBold;
  text-decoration: none;
  cursor: pointer;
}
.panel :is(button, a):active {
  opacity: 0.6;
}
.panel output {
  min-height: 20px;
}
