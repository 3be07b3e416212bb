/** The keys of an English string table, with any text as values. A missing key fails `tsc`. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};
