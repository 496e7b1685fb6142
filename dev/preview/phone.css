@font-face {
  font-family: Fraunces-Bold;
  src: url('../../assets/fonts/Fraunces-Bold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Regular;
  src: url('../../assets/fonts/PlusJakartaSans-Regular.ttf');
}
@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('../../assets/fonts/PlusJakartaSans-SemiBold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../../assets/fonts/PlusJakartaSans-Bold.ttf');
}

html {
  height: 100%;
  color-scheme: light dark;
  text-rendering: geometricPrecision;
  background: var(--color-well);
  scrollbar-width: none;
}
body,
#phone {
  height: 100%;
}
#phone {
  display: flex;
  position: relative;
  overflow: hidden;
  background: var(--color-page);
}

/* As on a phone: no scroll bars, text starts at the left, and a field's own border shows focus. */
#phone *,
[role='dialog'] * {
  scrollbar-width: none;
}
button {
  text-align: start;
}
input:not([type='date'], [type='checkbox']),
[tabindex='-1'] {
  outline: none;
}

.date-time-picker {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.date-time-picker > input {
  width: 100%;
}
.date-time-picker > * {
  flex-grow: 1;
  min-height: 56px;
  min-width: 56px;
  padding: 0 8px;
  border: 1px solid var(--color-edge);
  border-radius: 14px;
  background: var(--color-card);
  color: var(--color-ink);
  font: 0.9375rem PlusJakartaSans-SemiBold;
}

/* On a desk the body is the phone. The transform keeps sheets, which are fixed, inside it. */
@media (min-width: 900px) and (pointer: fine) {
  html {
    display: flex;
    align-items: center;
  }
  body {
    width: 390px;
    height: min(844px, 100% - 32px);
    margin-left: calc(50% - 410px);
    transform: translateZ(0);
  }
  #phone,
  [role='dialog'] {
    border-radius: 32px;
    overflow: hidden;
  }
  #phone {
    padding: 20px 0 8px;
    box-shadow:
      0 0 0 1px var(--color-divider),
      0 12px 40px #0003;
  }
}
