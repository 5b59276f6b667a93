const fontUrlsByPath = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** Registers each bundled font under its file name, as iOS and Android do. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(fontUrlsByPath).map(async ([filePath, url]) => {
      const fontFamily = filePath.replace(/^.*\/|\.ttf$/g, '');
      document.fonts.add(await new FontFace(fontFamily, `url(${url})`).load());
    })
  );
}
