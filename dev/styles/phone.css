@import './controls.css';
@import './system.css';
@import './browserWorkarounds.css';

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: clip;
}

body {
  --inset-top: 47px;
  --inset-bottom: 34px;
  background: light-dark(#f6f8f6, #0b110d);

  &[data-phone-size='small'] {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

#app {
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

.date-time-input {
  padding: 14px 16px;
  border: 0;
  border-radius: 12px;
  font: 18px Figtree-SemiBold;
}
