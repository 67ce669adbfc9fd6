.dev-page :is(button, a) {
  flex-shrink: 0;
  padding: 8px 16px;
  border: 0;
  border-radius: 18px;
  background: var(--tonal);
  color: var(--on-tonal);
  font: inherit;
  font-weight: 500;
  text-decoration: none;
  cursor: pointer;
}
.dev-page :is(button, a):hover {
  box-shadow: inset 0 0 0 40px #7f8fb022;
}
.dev-page :is(button, a):active {
  box-shadow: inset 0 0 0 40px #7f8fb044;
}
.dev-page button:disabled {
  opacity: 0.45;
  pointer-events: none;
}
.dev-page :focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}
.dev-page .filled {
  background: var(--primary);
  color: var(--on-primary);
}
.dev-page :is(.plain, a) {
  padding: 6px 10px;
  background: none;
  color: var(--primary);
  font-size: 13px;
}

.segmented {
  display: flex;
  padding: 2px;
  border: 1px solid var(--outline);
  border-radius: 18px;
  background: var(--surface);
}
.dev-page .segmented button {
  flex: auto;
  padding: 5px 11px;
  font-size: 13px;
  white-space: nowrap;
}
.segmented button[aria-pressed='false'] {
  background: none;
  color: var(--secondary-text);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.dev-page .chips button {
  padding: 4px 10px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font-size: 13px;
  font-weight: 400;
}

.field {
  display: grid;
  gap: 2px;
  color: var(--secondary-text);
  font-size: 12px;
  font-weight: 500;
}
.field :is(input, textarea),
.dev-page select {
  padding: 7px 10px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font-family: inherit;
  font-size: 14px;
  line-height: 20px;
}
.field textarea {
  resize: vertical;
}
.dev-page select {
  width: 172px;
}

.dev-page [role='switch'] {
  width: 42px;
  height: 24px;
  padding: 3px;
  border-radius: 12px;
  appearance: none;
  background: var(--outline);
  cursor: pointer;
}
.dev-page [role='switch']::before {
  display: block;
  width: 18px;
  height: 18px;
  border-radius: 50%;
  background: var(--surface);
  content: '';
  transition: transform 120ms;
}
.dev-page [role='switch']:checked {
  background: var(--primary);
}
.dev-page [role='switch']:checked::before {
  transform: translateX(18px);
}
