/* Shared by the page and by the system interface that is drawn over the app. */
@import './fonts.css';
@import './widget.css';

:root {
  color-scheme: light dark;
  --backdrop: light-dark(#e4eae5, #060907);
  --surface: light-dark(#ffffff, #17231c);
  --surface-variant: light-dark(#f1f4f2, #26382d);
  --primary: light-dark(#047857, #34d399);
  --on-primary: light-dark(#ffffff, #0b110d);
  --primary-container: light-dark(#d1fae5, #0c3d2e);
  --on-primary-container: light-dark(#065f46, #a7f3d0);
  --text: light-dark(#111827, #f9fafb);
  --text-secondary: light-dark(#5f6875, #9ca9a2);
  --outline: light-dark(#8a949f, #6b8076);
  --wallpaper: linear-gradient(
    165deg,
    light-dark(#bfe3d4, #16392f),
    light-dark(#8fb8d2, #1a3247) 55%,
    light-dark(#c8b6e0, #352a52)
  );
}

#panel,
#system {
  font: 14px/1.35 Figtree-Medium;
  color: var(--text);
}

:where(#panel, #system) {
  * {
    box-sizing: border-box;
    margin: 0;
  }

  svg {
    flex: none;
  }

  :where(button, select, input) {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    accent-color: var(--primary);
  }

  button {
    cursor: pointer;
  }
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.button {
  padding: 6px 12px;
  border-radius: 99px;
  background: var(--surface-variant);
  font-family: Figtree-Bold;

  &.tinted {
    background: var(--primary-container);
    color: var(--on-primary-container);
  }

  &:active,
  &:disabled {
    opacity: 0.5;
  }
}

.input {
  flex: 1;
  width: 0;
  padding: 4px 8px;
  border-radius: 10px;
  background: var(--surface-variant);
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 24px;

  .input {
    flex: 0 0 132px;
  }

  [type='checkbox'] {
    width: 17px;
    height: 17px;
  }
}

.secondary-text {
  color: var(--text-secondary);
}
