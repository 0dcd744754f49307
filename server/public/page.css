@font-face {
  font-family: Inter;
  font-display: swap;
  src: url(regular.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url(strong.ttf);
}

:root {
  color-scheme: light;
  --page: #f5f2e9;
  --card: #ffffff;
  --text: #1b1d1a;
  --muted: #51554b;
  --primary: #1d4433;
  --on-primary: #ffffff;
  --danger: #96292b;
  --field-border: #7f7c6e;
}
@media (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --page: #141612;
    --card: #1f221c;
    --text: #ece9dd;
    --muted: #b0b2a3;
    --primary: #8dba9b;
    --on-primary: #141612;
    --danger: #e58f86;
    --field-border: #777c6c;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
form {
  display: grid;
  gap: 16px;
}
main {
  max-width: 440px;
  margin: auto;
  padding: 24px 16px;
}
h1 {
  font-size: 1.375rem;
  font-weight: 600;
}
p {
  color: var(--muted);
}
:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.wordmark {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--primary);
  font-size: 1.125rem;
  font-weight: 600;
}
.wordmark::before {
  content: '';
  width: 40px;
  height: 40px;
  background: currentColor;
  mask: url(mark.svg) center / contain;
}

.field {
  display: grid;
  gap: 4px;
}
label,
.note,
.problem {
  font-size: 0.875rem;
}
label {
  font-weight: 600;
}
.problem {
  color: var(--danger);
}
input,
.button {
  width: 100%;
  min-height: 52px;
  padding: 8px 12px;
  border-radius: 12px;
  font: inherit;
}
input {
  border: 1px solid var(--field-border);
  background: var(--card);
  color: inherit;
}
input:focus-visible {
  outline-offset: -3px;
}
input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
#code {
  font-size: 1.75rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.1em;
}

.button {
  display: grid;
  place-items: center;
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.7;
}
.quiet {
  background: none;
  color: var(--primary);
}
