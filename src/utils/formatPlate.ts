/** Adds the space that a Korean plate has before its last four digits: 12가 3456. */
export function formatPlate(plate: string): string {
  return `${plate.slice(0, -4)} ${plate.slice(-4)}`;
}
