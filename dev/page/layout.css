.dev-page {
  --page: #eef0f8;
  --surface: #fefbff;
  --text: #1b1b1f;
  --secondary-text: #53555e;
  --outline: #c5c6d0;
  --bezel: #1b1b1f;
  --primary: #0058c9;
  --on-primary: #fff;
  --tonal: #d9e2ff;
  --on-tonal: #001944;
  --error: #ba1a1a;

  display: flex;
  flex: 1;
  flex-direction: column;
  overflow: auto;
  background: var(--page);
  color: var(--text);
  color-scheme: light dark;
  font:
    14px/20px -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}

@media (prefers-color-scheme: dark) {
  .dev-page {
    --page: #101114;
    --surface: #1b1b1f;
    --text: #e3e2e6;
    --secondary-text: #b0b1bb;
    --outline: #44464f;
    --bezel: #3a3c44;
    --primary: #b0c6ff;
    --on-primary: #002d6e;
    --tonal: #00429a;
    --on-tonal: #d9e2ff;
    --error: #ffb4ab;
  }
}

:where(.dev-page *) {
  box-sizing: border-box;
  margin: 0;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 10px 24px;
  background: var(--surface);
}
.page-header h1 {
  color: var(--primary);
  font-size: 20px;
}
.page-header .hint {
  flex: 1 1 200px;
}

.workspace {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 24px;
  padding: 12px 24px;
}
.device,
.panel {
  display: flex;
  flex-direction: column;
  gap: 8px;
  height: clamp(600px, 100vh - 80px, 940px);
}
.device {
  flex: 0 1 384px;
}
.device.wide {
  flex: 1 1 400px;
}
.device > .row {
  padding: 0 8px 0 16px;
}
.device h2 {
  font-size: 16px;
  font-weight: 500;
}
.device-options {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  height: 36px;
}

.bezel {
  display: flex;
  flex: 1;
  flex-direction: column;
  overflow: hidden;
  border: 8px solid var(--bezel);
  border-radius: 32px;
  background: var(--surface);
}
.wide .bezel {
  border-radius: 20px;
}
.status-bar {
  display: flex;
  gap: 10px;
  padding: 6px 18px 4px;
  font-size: 12px;
  font-weight: 500;
}
.status-bar time {
  flex: 1;
}
.viewport {
  position: relative;
  flex: 1;
  overflow: clip;
}
.viewport iframe {
  position: absolute;
  width: calc(100% / var(--scale));
  height: calc(100% / var(--scale));
  border: 0;
  transform: scale(var(--scale));
  transform-origin: 0 0;
}

.panel {
  flex: 0 1 384px;
  min-width: 0;
}
.cards {
  display: flex;
  flex-direction: column;
  gap: 8px;
  overflow-y: auto;
  border-radius: 16px;
}
.cards[hidden] {
  display: none;
}
.card,
.card form,
.card ul {
  display: grid;
  gap: 8px;
}
.card {
  gap: 6px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--surface);
}
.card h3 {
  font-size: 16px;
  font-weight: 500;
  line-height: 24px;
}
.card h4 {
  margin-top: 6px;
  color: var(--secondary-text);
  font-size: 12px;
  font-weight: 500;
}
.card ul {
  padding: 0;
  list-style: none;
}
.card li {
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--page);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.card li .chips {
  margin-top: 6px;
}
.card ul:empty,
.card p:empty {
  display: none;
}

.row {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 36px;
}
.row > :first-child {
  margin-inline-end: auto;
}
.hint {
  color: var(--secondary-text);
  font-size: 13px;
}
.error {
  color: var(--error);
}
