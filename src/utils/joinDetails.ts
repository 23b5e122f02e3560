/** Joins the parts that are present into a line such as "2002 • 2h 10min • Crime". */
export function joinDetails(
  parts: (string | number | false | null | undefined)[],
): string {
  return parts.filter(Boolean).join(' • ');
}
