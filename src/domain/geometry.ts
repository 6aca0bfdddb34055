export interface Size {
  width: number;
  height: number;
}

/** Full-width rows of an image, in whole source pixels: `top` is included, `bottom` is not. */
export interface Band {
  top: number;
  bottom: number;
}
