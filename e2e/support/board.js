/** Opens the wide board's activity pane, if it is closed. */
export async function openActivity(page) {
  const heading = page.getByRole('heading', { name: 'Activity' });
  const opener = page.getByRole('button', { name: /^Activity/, expanded: false });
  await heading.or(opener).first().waitFor();
  if (await opener.isVisible()) await opener.click();
  await heading.waitFor();
}
