/** Compares two `major.minor.patch` versions. A suffix such as `-beta` is ignored. */
export function isOlderVersion(version: string, otherVersion: string): boolean {
  const otherParts = otherVersion.split('.');
  const difference = version
    .split('.', 3)
    .map((part, index) => parseInt(part, 10) - parseInt(otherParts[index] ?? '0', 10))
    .find((partDifference) => partDifference !== 0);
  return difference !== undefined && difference < 0;
}
