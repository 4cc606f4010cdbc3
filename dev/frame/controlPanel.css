.control-panel {
  display: grid;
  gap: 16px;
  width: 330px;
  min-width: 0;
  max-height: 100%;
  padding: 16px 0;
  overflow-y: auto;
}

.control-panel h1 {
  margin-bottom: 4px;
  font: 30px/36px Manrope_800ExtraBold;
  letter-spacing: -0.8px;
}

.control-panel p,
.control-panel h2 {
  color: var(--textSecondary);
  font-size: 13px;
  line-height: 18px;
}

.control-panel h2 {
  margin: 0 4px 6px;
  font-family: Manrope_700Bold;
}

.control-panel .control-panel-kicker {
  color: var(--primary);
  font-family: Manrope_700Bold;
}

.control-card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.control-card .control-row {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 10px 12px;
  width: 100%;
  padding: 11px 16px;
  text-align: start;
}

.control-panel:disabled .control-row {
  opacity: 0.5;
}

.control-row + .control-row {
  border-top: 1px solid var(--border);
}

.control-card :is(button, label).control-row:hover {
  background: var(--neutralSubtle);
  cursor: pointer;
}

.control-card button.control-row:is(:active, :focus-visible),
.control-card label.control-row:has(:focus-visible) {
  outline: none;
  background: var(--primarySubtle);
}

.control-row [role='switch'] {
  width: 38px;
  height: 22px;
  border-radius: 11px;
  appearance: none;
  background: var(--inputBorder) radial-gradient(circle, var(--surface) 8px, transparent 9px) left /
    22px no-repeat;
  cursor: pointer;
}

.control-row [role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
}

.control-options {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  gap: 6px;
  padding-bottom: 3px;
}

.control-options label {
  position: relative;
  flex-grow: 1;
  padding: 7px 12px;
  border-radius: 16px;
  background: var(--neutralSubtle);
  font: 13px/18px Manrope_700Bold;
  text-align: center;
}

.control-options label:has(:checked) {
  background: var(--primary);
  color: var(--textInverse);
}

.control-options label:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.control-options input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
