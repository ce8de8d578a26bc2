@import './controls.css';

body {
  --screen-width: 390px;
  --screen-height: 844px;
  --screen-radius: 46px;
  --bezel: 6px;
  /* tan(atan2(a, b)) is a / b without a unit. */
  --scale: min(
    1,
    tan(atan2(100svh - 40px, var(--screen-height))),
    tan(atan2(100vw - 40px, var(--screen-width)))
  );
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 28px;
  margin: 0;
  padding: 20px;
  background: var(--backdrop);

  &[data-phone-size='small'] {
    --screen-width: 320px;
    --screen-height: 568px;
    --screen-radius: 12px;
  }
}

.phone-slot {
  width: calc(var(--screen-width) * var(--scale));
  height: calc(var(--screen-height) * var(--scale));

  @media (width >= 780px) {
    position: sticky;
    top: 20px;
  }
}

.phone {
  position: absolute;
  overflow: hidden;
  border-radius: var(--screen-radius);
  box-shadow: 0 0 0 var(--bezel) light-dark(#1a211d, #39453e);
  transform: scale(var(--scale));
  transform-origin: top left;

  iframe {
    display: block;
    width: var(--screen-width);
    height: var(--screen-height);
    border: 0;
  }
}

#panel {
  flex: 1 1 280px;
  max-width: 900px;
  columns: 270px;
  column-gap: 12px;
  font-size: 13px;

  > header {
    column-span: all;
    padding: 0 16px 12px;
  }

  h1 {
    font: 19px Figtree-ExtraBold;
  }

  section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 7px;
    margin-bottom: 12px;
    padding: 14px 16px;
    border-radius: 20px;
    background: var(--surface);
    break-inside: avoid;
  }

  h2 {
    color: var(--primary);
    font: 12px Figtree-ExtraBold;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }

  .wallpaper {
    margin: 0 -8px -6px;
    padding: 8px;
    border-radius: 16px;
    background: var(--wallpaper);
  }
}
