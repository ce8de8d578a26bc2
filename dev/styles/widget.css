.widget {
  container-type: inline-size;
  grid-column: 1 / -1;
  display: flex;
  flex-direction: column;
  height: 184px;
  padding: 10px 16px;
  border-radius: 24px;
  background: var(--surface);
  font: 15px Figtree-SemiBold;

  &[data-size='2×2'] {
    grid-column: auto;
  }

  &[data-size='4×4'] {
    height: 340px;
  }

  header,
  li {
    flex: none;
    display: flex;
    align-items: center;
    gap: 8px;
    height: 40px;
  }

  ul {
    padding: 0;
    overflow-y: auto;
    scrollbar-width: none;
  }

  .app-name {
    color: var(--primary);
    font: 17px Figtree-ExtraBold;
  }

  .add,
  .checkbox,
  .message-icon {
    flex: none;
    display: grid;
    place-items: center;
    aspect-ratio: 1;
    border-radius: 50%;
  }

  .add {
    width: 32px;
    margin-left: auto;
    background: var(--primary);
    color: var(--on-primary);
  }

  .checkbox {
    width: 22px;
    margin-right: 4px;
    border: 2px solid var(--outline);
    border-radius: 8px;

    &[aria-checked='true'] {
      border-color: var(--primary);
      background: var(--primary);
      color: var(--on-primary);

      + .title {
        color: var(--text-secondary);
        text-decoration: line-through;
      }
    }
  }

  .title {
    flex: 1;
    text-align: start;
  }

  .title,
  .badge span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .badge {
    display: flex;
    align-items: center;
    gap: 4px;
    max-width: 46%;
    padding: 3px 8px;
    border-radius: 8px;
    background: var(--surface-variant);
    color: var(--text-secondary);
    font: 12px Figtree-Bold;

    &.primary {
      background: var(--primary-container);
      color: var(--on-primary-container);
    }

    &.schedule {
      background: light-dark(#ede9fe, #2c2250);
      color: light-dark(#5b21b6, #c4b5fd);
    }

    &.warning {
      background: light-dark(#fef3c7, #3b2a0c);
      color: light-dark(#92400e, #fcd34d);
    }

    &.error {
      background: light-dark(#fee2e2, #451a1a);
      color: light-dark(#b91c1c, #fca5a5);
    }
  }

  .message {
    flex: 1;
    display: grid;
    place-content: center;
    justify-items: center;
    gap: 10px;
    font-size: 16px;
  }

  .message-icon {
    width: 56px;
    background: var(--primary-container);
    color: var(--on-primary-container);
  }

  @container (width < 200px) {
    .add,
    .count-suffix,
    li .badge {
      display: none;
    }
  }
}
