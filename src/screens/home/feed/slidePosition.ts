// Positions and distances count slides. A position has no bounds: with 3 slides, -3, 0 and 3 all show the first one.

const MIN_SWIPE_DISTANCE = 0.2;
const MOMENTUM_SECONDS = 0.2;

/** Of the positions that show the slide, returns the nearest to `position`; on a tie, the greater. */
export function getSlidePosition(
  slideIndex: number,
  position: number,
  slideCount: number,
): number {
  'worklet';
  const loopCount = Math.round((position - slideIndex) / slideCount);
  return slideIndex + loopCount * slideCount;
}

/** Returns the drag's first slide or the next one in its direction, for any `velocity` (slides per second). */
export function getSnapPosition(
  startPosition: number,
  position: number,
  velocity: number,
): number {
  'worklet';
  const distance = position - startPosition;
  // A finger that decelerates before it lifts can report a velocity against the drag.
  const momentum = velocity * distance < 0 ? 0 : velocity * MOMENTUM_SECONDS;
  const projectedDistance = distance + momentum;
  const isSwipe = Math.abs(projectedDistance) >= MIN_SWIPE_DISTANCE;
  return (
    Math.round(startPosition) + (isSwipe ? Math.sign(projectedDistance) : 0)
  );
}
