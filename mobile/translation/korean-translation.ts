import type { en } from './en';

type WithoutSingularKeys<Resource> = {
  [Key in keyof Resource as Exclude<Key, `${string}_one`>]: Resource[Key] extends string
    ? string
    : WithoutSingularKeys<Resource[Key]>;
};

/** The English keys, less the singular forms, which Korean does not have. */
export type KoreanTranslation = WithoutSingularKeys<typeof en>;
