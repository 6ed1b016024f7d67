:root {
  color-scheme: light dark;
  --background: light-dark(#f3f5f9, #11151c);
  --surface: light-dark(#ffffff, #1b212b);
  --text: light-dark(#16202e, #eef2f8);
  --muted-text: light-dark(#546174, #a5b1c2);
  --outline: light-dark(#dbe1ea, #333d4d);
  --primary: light-dark(#1d4f91, #9cc3f7);
  --primary-container: light-dark(#e1ecfb, #20334d);
}

* {
  box-sizing: border-box;
}

body {
  max-width: 440px;
  margin: 0 auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.45 system-ui,
    sans-serif;
}

header,
dl div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 12px 0;
}

main {
  margin-top: 12px;
  padding: 24px;
  border: 1px solid var(--outline);
  border-radius: 20px;
  background: var(--surface);
}

h1 {
  margin: 12px 0 8px;
  font-size: 24px;
  line-height: 1.2;
}

p,
dt,
label,
footer {
  color: var(--muted-text);
}

p,
dl {
  margin: 0 0 20px;
}

dl div {
  border-top: 1px solid var(--outline);
}

dd {
  margin: 0;
  font-weight: 600;
}

form,
label {
  display: grid;
  gap: 12px;
}

label {
  gap: 4px;
  font-size: 14px;
}

input {
  width: 100%;
  padding: 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--background);
  color: var(--text);
  font-size: 16px;
}

footer {
  padding: 20px;
  font-size: 14px;
  text-align: center;
}

.tag {
  padding: 4px 10px;
  border-radius: 8px;
  background: #fff0d4;
  color: #8a4b00;
  font-size: 13px;
  font-weight: 700;
}

.icon {
  width: 56px;
  padding: 12px;
  border-radius: 16px;
  background: var(--primary-container);
  fill: none;
  stroke: var(--primary);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.8;
}

.amount {
  font-size: 22px;
}

.button {
  display: block;
  padding: 14px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--surface);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.secondary {
  background: var(--primary-container);
  color: var(--primary);
}

.button:active {
  opacity: 0.8;
}
