/** Android hands Back to the uppermost Modal by itself, and iOS has no Back. */
export default function BackClosesLayers() {
  return null;
}
