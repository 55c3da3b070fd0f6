/** Joins `parts` with a middle dot, and skips the empty ones. */
export function joinTextParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
