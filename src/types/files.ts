/** A file that players and encoders can open: a `file://` address on a phone, a Blob and its URL in a browser. */
export interface LocalFile {
  uri: string;
  sizeBytes: number;
  blob?: Blob;
}

export interface PickedFile extends LocalFile {
  name: string;
  /** The picker made this copy for us, so it may be moved instead of copied again. */
  temporary?: boolean;
}
