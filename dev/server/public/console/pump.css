#station-select {
  flex: 1.7;
}
.pump-display {
  padding: 14px 18px;
  border-radius: 16px;
  background: var(--inverse);
  color: var(--on-inverse-muted);
}
.meter {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  color: var(--surface);
  font-size: 24px;
  font-weight: 700;
}
#meter-amount {
  color: var(--brand);
  font-size: 38px;
}

progress {
  display: block;
  width: 100%;
  height: 6px;
  margin: 4px 0;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: rgb(255 255 255 / 16%);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--brand);
}
progress::-moz-progress-bar {
  background: var(--brand);
}

.code-input {
  font-size: 24px;
  font-weight: 700;
  letter-spacing: 6px;
  text-align: center;
}
.keypad {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
}
.keypad .button {
  border-radius: 12px;
}
.keypad [value] {
  font-size: 18px;
}
