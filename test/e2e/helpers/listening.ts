/** Taps the seek bar at `fraction` of its width. */
export async function seekToFraction(page, fraction) {
  const seekBar = page.getByRole('slider', { name: 'Position' });
  const { width, height } = await seekBar.boundingBox();
  await seekBar.click({ position: { x: width * fraction, y: height / 2 } });
}
