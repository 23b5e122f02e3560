/** Returns "FM" for "Fernanda Montenegro", "PD" for "pipoca.doce" and "DO" for "dorameira". */
export function getInitials(name: string): string {
  const words = name
    .split(/[\s._-]+/)
    .filter(Boolean)
    .map(word => [...word]);
  const letters =
    words.length > 1
      ? [words[0]?.[0], words.at(-1)?.[0]]
      : (words[0] ?? []).slice(0, 2);
  return letters.join('').toUpperCase();
}
