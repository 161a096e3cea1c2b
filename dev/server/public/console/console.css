body {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: center;
  gap: 24px;
  padding: 16px 20px;
  font-variant-numeric: tabular-nums;
}
main {
  display: flex;
  flex: 1 1 340px;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
  max-width: 920px;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  padding: 12px 20px 12px 16px;
  border-radius: 20px;
  background: var(--brand);
}
header p {
  flex: 1 1 200px;
  color: var(--on-brand-muted);
  font-size: 13px;
}
header a {
  color: inherit;
  font-weight: 700;
}
h1 {
  font-size: 18px;
}
h2 {
  font-size: 17px;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

input,
select {
  flex: 1;
  width: 0;
  height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
}
select {
  padding-right: 32px;
  background: var(--background) url('chevron.svg') right 12px center no-repeat;
  appearance: none;
}
::placeholder {
  color: var(--text-muted);
  font-size: 15px;
  font-weight: 400;
  letter-spacing: 0;
}

[role='switch'] {
  flex: none;
  width: 46px;
  height: 28px;
  border: 0;
  border-radius: 14px;
  background: radial-gradient(circle, var(--surface) 10.5px, transparent 11.5px) left / 28px 28px
    no-repeat var(--on-inverse-muted);
  appearance: none;
  cursor: pointer;
  transition: background 120ms;
}
[role='switch']:checked {
  background-color: var(--success);
  background-position: right;
}

table {
  border-collapse: collapse;
  font-size: 13px;
}
caption {
  padding-bottom: 4px;
  text-align: left;
}
td {
  padding: 5px 0;
  border-top: 1px solid var(--border);
}
td:first-child {
  font-weight: 700;
  white-space: nowrap;
  user-select: all;
}
td:last-child {
  text-align: right;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(330px, 100%), 1fr));
  gap: 12px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.row.equal > * {
  flex: 1;
}
form.row .button {
  width: 132px;
}
.chips {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
  font-size: 13px;
}

.status {
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--success-surface);
  color: var(--success);
  overflow-wrap: anywhere;
}
.status.error {
  background: var(--danger-surface);
  color: var(--danger);
}
.status:empty {
  display: none;
}

.sms-list {
  max-height: 150px;
  overflow-y: auto;
}
.sms-list li {
  padding: 10px 14px;
  border-radius: 4px 16px 16px;
  word-break: keep-all;
  background: var(--tint);
}
