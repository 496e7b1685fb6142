#panel:empty {
  display: none;
}
#panel {
  position: absolute;
  inset: 0 auto 0 calc(100% + 32px);
  width: 400px;
  overflow-y: auto;
  color: var(--color-ink);
  font: 13px/18px PlusJakartaSans-Regular;
}
#panel section {
  display: grid;
  gap: 8px;
  margin-bottom: 10px;
  padding: 14px;
  border-radius: 20px;
  background: var(--color-page);
}
#panel h2,
#panel b,
#panel button {
  font-family: PlusJakartaSans-SemiBold;
  font-weight: normal;
}
#panel h2 {
  color: var(--color-muted);
}
#panel time {
  font: 19px/26px PlusJakartaSans-Bold;
  font-variant-numeric: tabular-nums;
}
#panel .row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 8px;
}
#panel label {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 24px;
  margin-right: 8px;
}
#panel input {
  accent-color: var(--color-accent);
}
#panel button {
  padding: 7px 12px;
  border: 1px solid var(--color-divider);
  border-radius: 20px;
  background: var(--color-card);
}
#panel button.main {
  border-color: transparent;
  background: var(--color-accent);
  color: var(--color-on-strong);
}
#panel button:disabled {
  opacity: 0.4;
}
#panel ol {
  display: grid;
  gap: 8px;
  max-height: 150px;
  overflow-y: auto;
}

body:has(.in-background) #phone {
  filter: brightness(0.25) blur(2px);
  pointer-events: none;
}
