/** The layout direction. It is constant for one run of the app. */
export interface LayoutDirection {
  isRtl: boolean;
  /** The `textAlign` value that aligns a `Text` with the start edge. */
  textAlignStart: 'left' | 'right';
  /** Reloads the app when `isRtl` differs from the current direction, so persist state first. */
  setRtl(isRtl: boolean): Promise<void>;
}
