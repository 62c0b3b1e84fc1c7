/** The value of an imported audio file: an asset id or a URL, by bundler. */
export type BundledAudio = number | string;
