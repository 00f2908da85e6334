import type { Point } from '@form-approval/core';

/** A signature is always drawn in a box of this shape, so that it looks the same wherever it is shown. */
export const SIGNATURE_BOX = { width: 400, height: 200, pen: 3 } as const;
export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`;

function place([x, y]: Point): string {
  return `${(x * SIGNATURE_BOX.width).toFixed(1)} ${(y * SIGNATURE_BOX.height).toFixed(1)}`;
}

/** SVG path data. Each point bends a curve between the midpoints on either side of it, which leaves no corners. */
export function signaturePath(strokes: readonly Point[][]): string {
  const curves = strokes.flatMap((stroke) =>
    stroke.map((point, index) => {
      const next = stroke[index + 1] ?? point;
      const midpoint: Point = [(point[0] + next[0]) / 2, (point[1] + next[1]) / 2];
      return `${index === 0 ? `M${place(point)}` : ''}Q${place(point)} ${place(midpoint)}`;
    }),
  );
  return curves.join('');
}
