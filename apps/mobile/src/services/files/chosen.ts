/** A file that the user has chosen. It is read only when asked for, so that hundreds can wait at once. */
export interface ChosenFile {
  /** For messages only. It is never stored or sent. */
  name: string;
  size: number;
  read(): Promise<Uint8Array<ArrayBuffer>>;
  /** Deletes the plain copy that a phone's picker makes. */
  release(): void;
}

export function browserFile(file: File): ChosenFile {
  const read = async (): ReturnType<ChosenFile['read']> => new Uint8Array(await file.arrayBuffer());
  return { name: file.name, size: file.size, read, release() {} };
}
