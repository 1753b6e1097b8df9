/* The panel's cards and controls, drawn like the app's. */

.card {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  padding: var(--space-lg);
  border: var(--size-border) solid var(--rule);
  border-radius: var(--radius-button);
  background: var(--card);
}
.muted {
  color: var(--muted);
}
.danger {
  color: var(--danger);
}
.card .capitals {
  font:
    12px/16px Inter-SemiBold,
    sans-serif;
  letter-spacing: 0.6px;
  text-transform: uppercase;
  color: var(--muted);
}
.card :focus-visible,
.settings:focus,
.segments label:has(:focus-visible) {
  outline: var(--size-stroke) solid var(--accent);
  outline-offset: var(--size-stroke);
}

.card button {
  min-height: var(--size-target);
  padding: 0 var(--space-md);
  border: 0;
  border-radius: var(--radius-card);
  background: var(--fill);
  color: var(--ink);
  font:
    15px/20px Inter-SemiBold,
    sans-serif;
  cursor: pointer;
}
.card button.primary {
  background: var(--brand);
  color: var(--onBrand);
}
.card button:active {
  opacity: 0.6;
}
.card :disabled {
  opacity: 0.5;
  cursor: default;
}
.buttons {
  display: flex;
  gap: var(--space-sm);
  margin-top: auto;
  padding-top: var(--space-xs);
}
.buttons button {
  flex: auto;
}

.guide {
  border-color: var(--accent);
}
.guide h2 {
  font:
    20px/26px Inter-SemiBold,
    sans-serif;
  letter-spacing: -0.3px;
}
/* Words that change while a ride plays must not move the buttons under them. */
.guide > .muted {
  min-height: 40px;
}
.one-line {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.track {
  position: relative;
  height: var(--size-stroke);
  margin: var(--space-md) var(--space-sm) var(--space-xs);
  background: var(--rule);
}
.track span {
  position: absolute;
  top: 50%;
  box-sizing: border-box;
  border-radius: var(--radius-full);
  translate: -50% -50%;
}
.track .covered {
  height: 100%;
  translate: 0 -50%;
  background: var(--accent);
}
.track .stop {
  width: var(--space-sm);
  height: var(--space-sm);
  background: var(--outline);
}
.track .reached {
  background: var(--accent);
}
.track .train {
  width: var(--size-stop);
  height: var(--size-stop);
  border: var(--space-xs) solid var(--accent);
  background: var(--card);
}
@media (prefers-reduced-motion: no-preference) {
  .track span {
    transition:
      left 0.4s,
      width 0.4s;
  }
}
.ends {
  display: flex;
  justify-content: space-between;
  gap: var(--space-lg);
  font-family: Inter-Medium, sans-serif;
}
.ends :last-child {
  text-align: right;
}

.setting {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  font-family: Inter-Medium, sans-serif;
}
.setting select,
.segments {
  box-sizing: border-box;
  flex: none;
  width: calc(100% - 56px);
  height: var(--size-target);
  border: 0;
  border-radius: var(--radius-card);
  background: var(--fill);
  color: var(--ink);
  font: inherit;
}
.setting select {
  padding: 0 var(--space-sm);
  border-right: var(--space-sm) solid transparent;
  text-overflow: ellipsis;
}
.segments {
  display: flex;
}
.settings {
  gap: var(--space-xs);
}
.settings .segments {
  width: 160px;
}
.segments label {
  position: relative;
  flex: 1;
  display: grid;
  place-items: center;
  border: 3px solid var(--fill);
  border-radius: var(--radius-card);
  color: var(--muted);
}
.segments label:has(:checked) {
  background: var(--card);
  color: var(--accent);
  font-family: Inter-SemiBold, sans-serif;
}
.segments input {
  position: absolute;
  inset: -3px;
  width: auto;
  height: auto;
  margin: 0;
  appearance: none;
  outline: 0;
  cursor: pointer;
}

.lock-screen {
  min-height: 184px;
}
.nothing {
  flex: 1;
  display: grid;
  place-items: center;
}
.notification {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--radius-button);
  background: var(--fill);
}
.notification div {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}
.notification h3 {
  font:
    15px/20px Inter-SemiBold,
    sans-serif;
}
.sender {
  font-size: 12px;
  color: var(--muted);
}

.gauges {
  display: grid;
  grid-template-columns: 1fr 1fr;
}
.gauge:last-child {
  grid-column: span 2;
}
.figure {
  font:
    28px/34px Inter-Bold,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
.lamp {
  display: inline-block;
  width: var(--space-sm);
  height: var(--space-sm);
  margin-right: var(--space-sm);
  border-radius: var(--radius-full);
  background: var(--rule);
  vertical-align: 1px;
}
.lit {
  background: var(--good);
}
