.phones {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  justify-content: center;
}

.phone {
  display: grid;
  gap: 10px;
  justify-items: center;
}

.phone-controls {
  display: flex;
  gap: 6px;
}

.phone-controls button {
  padding: 6px 11px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--surface);
}

.phone-controls button:hover {
  opacity: 0.85;
}

.phone-controls .account {
  border-color: transparent;
  text-transform: capitalize;
  color: #ffffff;
}

.phone-controls .buyer {
  background: #1f5135;
}

.phone-controls .operator {
  background: #5e3122;
}

.phone-controls .support {
  background: #27306b;
}

.phone-controls [aria-checked='true'] {
  background: #ffc94a;
  color: #3b2a00;
}

.phone-error {
  font-family: NunitoSans-Bold;
}

.phone-screen {
  position: relative;
  width: clamp(340px, 50vw - 250px, 390px);
  height: clamp(568px, 100vh - 96px, 844px);
  overflow: hidden;
  border: 9px solid #10130f;
  border-radius: 50px;
  background: var(--surface);
  box-shadow: 0 18px 40px #10130f33;
}

.phone-screen iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

/* Black over a light screen and white over a dark one. */
.status-bar,
.home-indicator {
  position: absolute;
  backdrop-filter: grayscale(1) invert(1) contrast(50);
  pointer-events: none;
}

.status-bar {
  inset: 16px 28px auto 32px;
  height: 16px;
  mask-position: center;
  mask-repeat: no-repeat;
  mask-size: contain;
}

.home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
}
