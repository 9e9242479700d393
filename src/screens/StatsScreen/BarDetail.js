export function BarDetail() {
  return null;
}
