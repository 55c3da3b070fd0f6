/** The shape of a translation of `Source`, for a language with no singular form. */
export type Translation<Source> = Source extends string | string[]
  ? Source
  : { [Key in keyof Source as Exclude<Key, `${string}_one`>]: Translation<Source[Key]> };

export interface StepText {
  title: string;
  body?: string;
  points?: string[];
  warning?: string;
  doNotGive?: string[];
  details?: string[];
  question?: string;
}

export interface BoxText {
  title: string;
  lines?: string[];
  prohibition?: string;
}

export interface AnswerText {
  label: string;
  hint?: string;
}

export interface RegimenText {
  indication: string;
  /** Search terms that the indication does not contain. */
  keywords?: string;
  avoidIn?: string[];
  caution?: string;
  /** How the dose must be given. It is shown wherever the dose is ordered. */
  instruction?: string;
  /** Present if the regimen repeats but has no timer. */
  repeat?: string;
  notes?: string[];
}
