export function uriOf(image: Uint8Array): string {
  return URL.createObjectURL(new Blob([image as BlobPart], { type: 'image/jpeg' }));
}

export function releaseUri(uri: string): void {
  URL.revokeObjectURL(uri);
}
