@font-face {
  font-family: Inter;
  font-display: swap;
  src: url('/sandbox/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-display: swap;
  font-weight: 600;
  src: url('/sandbox/fonts/Inter-SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --canvas: light-dark(#ffffff, #171a20);
  --card: light-dark(#f5f6f8, #232833);
  --field: light-dark(#eaedf0, #303744);
  --text: light-dark(#111317, #ffffff);
  --secondary: light-dark(#62666e, #a3a7b0);
  --primary: light-dark(#303237, #d1aa67);
  --accent: light-dark(#7d5a1a, #d1aa67);
  --accent-tint: light-dark(#f8efdd, #3a3326);
  --error: light-dark(#c93030, #ff7a7a);
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden],
#status:empty {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

body {
  max-width: 480px;
  margin: auto;
  padding: 20px 16px 64px;
  background: var(--canvas);
  color: var(--text);
  font:
    13px/1.4 Inter,
    sans-serif;
}

h1 {
  font-size: 20px;
}

h1,
strong,
summary,
.title {
  font-weight: 600;
}

code {
  color: var(--text);
  font: inherit;
  white-space: nowrap;
  user-select: all;
}

details {
  border-top: 1px solid var(--field);
}

details[open] {
  padding-bottom: 14px;
}

summary {
  padding: 12px 0;
  font-size: 14px;
  cursor: pointer;
}

label {
  flex: 1;
  min-width: 0;
}

label,
.detail,
.list:empty::before,
::placeholder {
  color: var(--secondary);
  font-size: 12px;
}

input,
select,
button,
.button {
  height: 44px;
  border: 0;
  background: var(--field);
  color: var(--text);
  font:
    13px Inter,
    sans-serif;
}

input,
select {
  width: 100%;
  padding: 0 10px;
  border-radius: 10px;
}

button,
.button {
  display: grid;
  flex: none;
  place-items: center;
  min-width: 44px;
  padding: 0 13px;
  border-radius: 22px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

:is(button, .button):is(:active, :disabled) {
  opacity: 0.6;
}

.primary {
  background: var(--primary);
  color: var(--canvas);
}

.notice {
  margin: 10px 0 14px;
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--accent-tint);
  color: var(--accent);
}

.badge {
  float: right;
  padding: 2px 8px;
  border-radius: 10px;
  background: var(--field);
  font-size: 11px;
}

.list {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}

.list:empty::before {
  content: attr(data-empty);
}

.row {
  display: flex;
  align-items: end;
  gap: 6px;
}

.row:not(.card),
.list + .detail,
.mail-text {
  margin-top: 8px;
}

.card {
  align-items: center;
  padding: 8px 10px 8px 12px;
  border-radius: 12px;
  background: var(--card);
  overflow-wrap: anywhere;
}

.text {
  flex: 1;
}

.grow {
  display: grid;
  flex: auto;
}

:is(#quote-form, #split-form, #logins) :is(button, .button) {
  width: 92px;
}

.mail-text {
  white-space: pre-wrap;
}

.setting {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  color: var(--text);
  font-size: 13px;
}

.setting input {
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}

.setting select {
  width: auto;
}

#magic-inputs {
  margin-top: 8px;
}

#status {
  position: fixed;
  inset: auto 16px 12px;
  max-width: 448px;
  margin: auto;
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--text);
  color: var(--canvas);
  pointer-events: none;
}

#status.error {
  background: var(--error);
}
