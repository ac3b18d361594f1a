import type { Position, Size } from './geometry';

// The space that labels need beside the grid, and above or below it.
const HORIZONTAL_INSET = 72;
const VERTICAL_INSET = 36;
// A polygon with a vertex at the top extends farther above its center than below it.
const CENTER_OFFSET_Y = 8;
const LABEL_OFFSET = { x: 34, y: 26 };

interface RadarLayout {
  /** `fraction` is 0 at the center and 1 at the end of the axis. */
  getPosition: (axisIndex: number, fraction: number) => Position;
  getLabelCenter: (axisIndex: number) => Position;
}

export function createRadarLayout(axisCount: number, { width, height }: Size): RadarLayout {
  const radius = Math.min(width / 2 - HORIZONTAL_INSET, height / 2 - VERTICAL_INSET);

  function projectOnAxis(axisIndex: number, radiusX: number, radiusY: number): Position {
    const angle = (2 * Math.PI * axisIndex) / axisCount;
    return {
      x: width / 2 + radiusX * Math.sin(angle),
      y: height / 2 + CENTER_OFFSET_Y - radiusY * Math.cos(angle),
    };
  }

  return {
    getPosition: (axisIndex, fraction) =>
      projectOnAxis(axisIndex, fraction * radius, fraction * radius),
    getLabelCenter: (axisIndex) =>
      projectOnAxis(axisIndex, radius + LABEL_OFFSET.x, radius + LABEL_OFFSET.y),
  };
}
