/* Above react-native-web's Modal, which has a z-index of 9999. */
#system > * {
  position: fixed;
  z-index: 10000;
}

.system-bars {
  inset: 0;
  color: var(--text);
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 5px;
  height: var(--inset-top);
  padding: 9px 30px 0 38px;
  font: 16px Figtree-Bold;

  time {
    flex: 1;
  }
}

.home-indicator {
  position: absolute;
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

[data-phone-size='small'] {
  .status-bar {
    padding: 0 10px;
    font-size: 12px;
  }

  .home-indicator {
    display: none;
  }
}

.home-screen {
  inset: 0;
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-content: start;
  gap: 16px;
  padding: calc(var(--inset-top) + 12px) 16px calc(var(--inset-bottom) + 12px);
  overflow-y: auto;
  background: var(--wallpaper);
}

.app-icon {
  width: 40px;
  height: 40px;
  border-radius: 28%;
}

.launcher {
  display: grid;
  gap: 4px;
  place-self: start;

  .app-icon {
    width: 62px;
    height: 62px;
  }
}

.notifications {
  inset: var(--inset-top) 0 auto;
  display: grid;
  gap: 8px;
  padding: 10px 16px 0;

  &:empty {
    display: none;
  }
}

.notification,
.system-dialog {
  border: 1px solid light-dark(transparent, #33493d);
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 10px 30px rgb(0 0 0 / 22%);

  .button {
    padding: 11px 14px;
  }
}

.notification {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: start;
  gap: 8px 12px;
  padding: 13px 15px;

  .content {
    display: grid;
    gap: 2px;
    font-size: 15px;
    text-align: start;
    white-space: pre-line;
    overflow-wrap: anywhere;
  }

  strong {
    font: 16px/1.3 Figtree-Bold;
  }

  .dismiss {
    display: flex;
    padding: 3px;
  }

  .button-row {
    grid-column: 2 / -1;
    gap: 8px;

    &:empty {
      display: none;
    }
  }
}

.scrim {
  inset: 0;
  display: grid;
  align-items: center;
  padding: 20px;
  background: rgb(0 0 0 / 50%);
}

.system-dialog {
  display: grid;
  gap: 10px;
  padding: 22px 18px 18px;
  font-size: 15px;

  h2 {
    margin-bottom: 8px;
    font: 18px/1.3 Figtree-Bold;
    text-align: center;
  }
}
