/** The keys of an English catalogue without its `_one` forms: Korean has only `_other`. */
export type Translation<Catalogue> = {
  [
    Key in keyof Catalogue as Key extends `${string}_one` ? never : Key
  ]: Catalogue[Key] extends string ? string : Translation<Catalogue[Key]>;
};
