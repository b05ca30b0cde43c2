/** The edges, as shares of the video on screen, of the pixels that have exactly this colour. */
export async function previewPixels(page, colour) {
  const png = await page.getByTestId('video-preview').filter({ visible: true }).screenshot();
  return page.evaluate(
    async ([base64, colour]) => {
      const image = await createImageBitmap(
        new Blob([Uint8Array.from(atob(base64), (c) => c.charCodeAt(0))]),
      );
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      const [xs, ys] = [[], []];
      for (let at = 0; at < data.length / 4; at++) {
        if (colour.some((value, channel) => Math.abs(data[4 * at + channel] - value) > 2)) continue;
        xs.push((at % image.width) / image.width);
        ys.push(Math.floor(at / image.width) / image.height);
      }
      const left = xs.reduce((least, x) => Math.min(least, x), 1);
      const right = xs.reduce((most, x) => Math.max(most, x), left);
      return { count: xs.length, left, width: right - left, top: ys[0], bottom: ys.at(-1) };
    },
    [png.toString('base64'), colour],
  );
}
