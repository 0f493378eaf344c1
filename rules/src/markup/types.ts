export interface FormulaSource {
  tex: string;
  /** True for a formula on a line of its own. */
  display: boolean;
}

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Either an outline, or `text` for characters that the maths font lacks. */
export interface FormulaShape {
  /** An SVG transform. */
  transform: string;
  /** An index into the `paths` of the response. */
  pathIndex?: number;
  /** Present if the outline is stroked instead of filled. */
  strokeWidth?: number;
  text?: string;
  fontSize?: number;
  /** The visible area, in the coordinates of the formula. */
  clip?: Rectangle;
}

export interface FormulaDrawing {
  /** In thousandths of the font size, with the baseline at y = 0. */
  bounds: Rectangle;
  shapes: FormulaShape[];
}

export interface RenderedFormulas {
  /** SVG path data, shared by the drawings so that each glyph is sent once. */
  paths: string[];
  /** In the order of the request. Null for a formula that is invalid or exceeds a limit. */
  drawings: (FormulaDrawing | null)[];
}
