import { createPortal } from 'react-dom';

import { useDeviceStore } from '../device/deviceStore';

const CLOCK_SHAPES = `<text x="37" y="13" text-anchor="middle"
  style="font: 600 16px Inter, system-ui, sans-serif">9:41</text>`;

const getIndicatorShapes = (isConnected: boolean) => `
  <g opacity="${isConnected ? 1 : 0.25}">
    <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3.5h3V12h-3zM15 1h3v11h-3z"/>
    <path d="M25 4.8a10 10 0 0 1 14 0M28 8a5.8 5.8 0 0 1 8 0M32 11h.01"
      fill="none" stroke="black" stroke-width="2.1" stroke-linecap="round"/>
  </g>
  <rect x="46.5" y="0.5" width="24" height="12" rx="3.5" opacity="0.25"/>
  <rect x="48.5" y="2.5" width="16" height="8" rx="2"/>
  <rect x="71.5" y="4.5" width="1.5" height="4" rx="0.75" opacity="0.4"/>`;

function toMaskStyle(shapes: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 74 14">${shapes}</svg>`;
  return { maskImage: `url("data:image/svg+xml,${encodeURIComponent(svg)}")` };
}

export function SystemBars() {
  const isConnected = useDeviceStore(({ network }) => network !== 'offline');
  return createPortal(
    <div className="system-bars" aria-hidden>
      <span className="system-clock" style={toMaskStyle(CLOCK_SHAPES)} />
      <span className="system-island" />
      <span className="system-indicators" style={toMaskStyle(getIndicatorShapes(isConnected))} />
      <span className="system-home-indicator" />
    </div>,
    document.body,
  );
}
