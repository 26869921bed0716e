/** Returns whether `isoDate`, a dateKey or a stored timestamp, names the local year of `now`. */
export function isInCurrentYear(isoDate: string, now: Date): boolean {
  return isoDate.startsWith(`${now.getFullYear()}-`);
}
