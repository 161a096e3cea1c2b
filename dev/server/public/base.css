@font-face {
  font-family: Pretendard;
  font-weight: 400;
  src: url('/dev/fonts/Pretendard-Regular.subset.woff2');
}
@font-face {
  font-family: Pretendard;
  font-weight: 700;
  src: url('/dev/fonts/Pretendard-Bold.subset.woff2');
}

:root {
  --brand: #ffb938;
  --on-brand-muted: #54400f;
  --background: #fbf8f2;
  --surface: #ffffff;
  --tint: #fff1d6;
  --text: #1c1917;
  --text-muted: #6b645c;
  --border: #eae4d9;
  --inverse: #1c1917;
  --on-inverse-muted: #c4bdb3;
  --success: #067550;
  --success-surface: #e4f5ec;
  --danger: #c62f2f;
  --danger-surface: #fce9e7;
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 Pretendard,
    system-ui,
    sans-serif;
}
ul {
  padding: 0;
  list-style: none;
}

.muted {
  color: var(--text-muted);
  font-size: 13px;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.button:hover {
  background: var(--tint);
}
.button:active {
  filter: brightness(0.94);
}
.button.primary {
  border-color: var(--brand);
  background: var(--brand);
}
.button:disabled {
  opacity: 0.45;
  pointer-events: none;
}
