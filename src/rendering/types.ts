/** The one caption renderer, with its fonts loaded. */
export interface CaptionRenderer {
  dispose(): void;
}
