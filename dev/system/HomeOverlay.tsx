import type { ReactNode } from 'react';
import { enterForeground } from '../device/lifecycle';
import { Widget } from '../widget/Widget';

/** The phone's home screen, with a widget of each size. */
export function HomeOverlay(): ReactNode {
  return (
    <div className="home-screen" role="dialog" aria-modal aria-label="Home screen">
      <Widget size="4×4" />
      <Widget size="4×2" />
      <Widget size="2×2" />
      <button className="launcher" onClick={enterForeground}>
        <img className="app-icon" src="/images/favicon.svg" alt="" />
        Waylist
      </button>
    </div>
  );
}
