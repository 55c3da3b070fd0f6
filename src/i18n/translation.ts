/** The shape of a translation of `Source`, for a language with no singular form. */
export type Translation<Source> = Source extends string | string[]
  ? Source
  : { [Key in keyof Source as Exclude<Key, `${string}_one`>]: Translation<Source[Key]> };
