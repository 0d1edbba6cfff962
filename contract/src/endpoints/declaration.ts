import type * as z from 'zod';

export type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

/** Who may make a call. A `party` is a seeker or a recruiter. */
export type Access = 'public' | 'account' | 'party' | 'seeker' | 'recruiter' | 'operator';

export interface Declaration {
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  /** `image` is the bytes of a picture, whatever its content type claims. */
  body?: z.ZodType | 'image';
  /** Only the keys that a schema names are ever sent. `file` is the media type of a text file to save. */
  reply: z.ZodType | 'nothing' | 'image' | 'redirect' | { file: string };
  /** A limit of its own, beside the account's or in place of the address's. `none` is for a call that costs next to nothing. */
  rate?: 'uploads' | 'reports' | 'exports' | 'logos' | 'none';
  /** A write that belongs to reading or leaving, so it works while a deletion is pending, and while suspended. */
  whileDeleting?: true;
  /** A write by which people protect themselves, so it works while they are suspended. */
  whileSuspended?: true;
}

export type Declarations = Record<`${Method} /${string}`, Declaration>;
