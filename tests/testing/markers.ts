/** Base64 depends on where in a group of three bytes the content starts. */
function encodings(plain: Buffer) {
  const shifted = [0, 1, 2].map((skip) => plain.subarray(skip).toString('base64').slice(0, -4));
  return [plain, ...[plain.toString('hex'), ...shifted].map((text) => Buffer.from(text))];
}

/** The names of the places whose name or content holds a marker: as it is, in lower case, UTF-16, hex or Base64. */
export function plainFormsIn(
  places: [name: string, content: Uint8Array][],
  markers: { texts: string[]; images: Buffer[] },
) {
  const texts = markers.texts.flatMap((text) => [text, text.toLowerCase()]);
  const needles = [
    ...texts.flatMap((text) => [...encodings(Buffer.from(text)), Buffer.from(text, 'utf16le')]),
    ...markers.images.flatMap((image) => encodings(image.subarray(-120, -60))),
  ];
  return places.flatMap(([name, content]) => {
    const haystack = Buffer.concat([Buffer.from(name), content]);
    return needles.some((needle) => haystack.includes(needle)) ? name : [];
  });
}
