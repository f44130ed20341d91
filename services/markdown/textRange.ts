/** UTF-16 offsets; `to` is exclusive. */
export interface TextRange {
  from: number;
  to: number;
}
