.page {
  --background: #efece1;
  --surface: #ffffff;
  --text: #18241b;
  --muted-text: #5a665b;
  --outline: #dfe0d2;
  --accent: #1f5135;
  --accent-container: #dfeedd;
  box-sizing: border-box;
  min-height: 100%;
  background: var(--background);
  color: var(--text);
  font: 14px/1.4 NunitoSans-Regular;
}

@media (prefers-color-scheme: dark) {
  .page {
    --background: #20251f;
    --surface: #151a15;
    --text: #edf1ea;
    --muted-text: #a6b1a5;
    --outline: #363e35;
    --accent: #9bd6ad;
    --accent-container: #24402e;
    color-scheme: dark;
  }
}

.page :is(h1, h2, p, dl, dd, ol) {
  margin: 0;
}

.page h1 {
  color: var(--accent);
  font: 30px/1.1 Fraunces-SemiBold;
}

.page h2 {
  margin-bottom: 6px;
  font: 17px Fraunces-SemiBold;
}

.page :is(button, select) {
  color: inherit;
  font: 14px NunitoSans-SemiBold;
  cursor: pointer;
}

.link-opened {
  display: grid;
  gap: 12px;
  place-content: center;
  justify-items: center;
}

.preview {
  display: flex;
  gap: 32px;
  align-items: start;
  justify-content: center;
  padding: 16px 24px;
}

.panel {
  position: sticky;
  top: 16px;
  display: grid;
  flex: 0 0 280px;
  gap: 18px;
  margin-top: 43px;
  padding: 22px 24px;
  border-radius: 28px;
  background: var(--surface);
}

.brand {
  display: flex;
  gap: 12px;
  align-items: center;
}

.brand p,
.panel dt,
.hint {
  color: var(--muted-text);
}

.steps {
  display: grid;
  gap: 4px;
  padding-left: 20px;
}

.steps ::marker {
  color: var(--accent);
  font-family: NunitoSans-ExtraBold;
}

.panel dl > div {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.role {
  text-transform: capitalize;
}

.copy {
  margin-right: -8px;
  padding: 4px 8px;
  border: 0;
  border-radius: 8px;
  background: none;
  user-select: text;
}

.copy:hover {
  background: var(--accent-container);
}

.copied::before {
  content: '✓ ';
  color: var(--accent);
}

.panel .hint {
  margin-top: 4px;
  font-size: 12px;
}

.panel select {
  width: 100%;
  padding: 8px 10px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
}

.links {
  display: flex;
  gap: 8px;
}

.links a {
  flex: 1;
  padding: 10px;
  border-radius: 14px;
  background: var(--accent-container);
  color: var(--accent);
  font-family: NunitoSans-Bold;
  text-align: center;
  text-decoration: none;
}
