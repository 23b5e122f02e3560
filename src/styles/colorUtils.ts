/** @param hexColor A `#RRGGBB` color. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** Returns a two-stop gradient that is stable for `seed` and dark enough for white text. */
export function getTintGradient(seed: string): [string, string] {
  const hue = [...seed].reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 360,
    0,
  );
  return [`hsl(${hue}, 58%, 33%)`, `hsl(${(hue + 40) % 360}, 62%, 23%)`];
}
