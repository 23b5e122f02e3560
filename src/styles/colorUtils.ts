type Gradient = [string, string];

/** Every stop keeps white text at a contrast of 4.5:1. */
const TINT_GRADIENTS: [Gradient, ...Gradient[]] = [
  ['#7C3AED', '#43188F'],
  ['#C2255C', '#6E1450'],
  ['#2563EB', '#2A1F7A'],
  ['#0F7F76', '#124660'],
  ['#C2410C', '#7A1A2E'],
  ['#A21CAF', '#4E1A80'],
  ['#0E7490', '#1B3580'],
  ['#B45309', '#6E2410'],
  ['#4F46E5', '#2C1A6B'],
  ['#0B7D5A', '#0F4650'],
  ['#BE2A3A', '#61163F'],
];

/** @param hexColor A `#RRGGBB` color. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** Returns a two-stop gradient that is stable for `seed`. */
export function getTintGradient(seed: string): Gradient {
  const index = [...seed].reduce(
    (hash, character) =>
      (hash * 31 + character.charCodeAt(0)) % TINT_GRADIENTS.length,
    0,
  );
  return TINT_GRADIENTS[index] ?? TINT_GRADIENTS[0];
}
