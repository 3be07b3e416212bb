import { useId } from 'react';

import { toScreenPoint, type Camera, type Point, type Viewport } from './camera';
import { AIRFIELDS, MOTORWAYS, PLACES, RIVER, RUNWAYS, type Outline } from './landmarks';
import { avenuesPath, parksPath, PATTERN_SIZE, streetsPath, toPath } from './streetPattern';

const MIN_LANDMARK_ZOOM = 8;
// Closer than this, the approximate outlines would cover the whole view.
const MAX_LANDMARK_ZOOM = 13;

/** A curve through the midpoints of the segments. */
function toSmoothPath(points: Point[]): string {
  const curves = points.map((point, index) => {
    const next = points[index + 1] ?? point;
    return `Q${point.x} ${point.y} ${(point.x + next.x) / 2} ${(point.y + next.y) / 2}`;
  });
  return toPath(points.slice(0, 1)) + curves.join('');
}

export function MapTiles({ camera, viewport }: { camera: Camera; viewport: Viewport }) {
  const patternId = useId();
  const zoom = Math.log2(camera.worldSize / 256);
  const patternScale = 2 ** (zoom - Math.round(zoom));
  const getOffset = (axis: 'x' | 'y') =>
    (viewport.center[axis] - camera.center[axis] * camera.worldSize) %
    (PATTERN_SIZE * patternScale);
  const projectOutline = (outline: Outline) =>
    outline.map(([latitude, longitude]) =>
      toScreenPoint({ latitude, longitude }, camera, viewport),
    );
  const motorwaysPath = MOTORWAYS.map(projectOutline).map(toSmoothPath).join('');

  return (
    <div aria-hidden>
      <svg className="map-layer">
        <pattern
          id={patternId}
          width={PATTERN_SIZE}
          height={PATTERN_SIZE}
          patternUnits="userSpaceOnUse"
          patternTransform={`translate(${getOffset('x')} ${getOffset('y')}) scale(${patternScale})`}
        >
          <path className="map-street" d={streetsPath} />
          <path className="map-park" d={parksPath} />
          <path className="map-avenue" d={avenuesPath} />
        </pattern>
        <rect width="100%" height="100%" fill={`url(#${patternId})`} />
        {zoom > MIN_LANDMARK_ZOOM && zoom < MAX_LANDMARK_ZOOM && (
          <>
            <path className="map-airfield" d={AIRFIELDS.map(projectOutline).map(toPath).join('')} />
            <path className="map-runway" d={RUNWAYS.map(projectOutline).map(toPath).join('')} />
            <path
              className="map-river"
              strokeWidth={(zoom - MIN_LANDMARK_ZOOM) * 3.5}
              d={toSmoothPath(projectOutline(RIVER))}
            />
            <path className="map-motorway-edge" d={motorwaysPath} />
            <path className="map-motorway" d={motorwaysPath} />
          </>
        )}
      </svg>
      {PLACES.filter(({ minimumZoom }) => zoom >= minimumZoom).map((place) => {
        const { x, y } = toScreenPoint(place, camera, viewport);
        const className = place.isCity ? 'map-label map-city' : 'map-label';
        // CSS draws the name, so that text queries in tests match only the app's own text.
        return (
          <span
            key={place.name}
            className={className}
            data-name={place.name}
            style={{ left: x, top: y }}
          />
        );
      })}
    </div>
  );
}
