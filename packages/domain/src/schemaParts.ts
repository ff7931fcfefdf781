import { z } from 'zod';
import { isEmailAddress } from './input/email';
import { textUpTo } from './input/text';
import { LIMITS } from './limits';

/** Lower case only, since ids also name files and some file systems ignore case. */
export const idSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Not a lower-case UUID');
export const emailSchema = z.string().refine(isEmailAddress, 'Not one lower-case e-mail address');
export const instant = z.iso.datetime();
export const cents = z.int().min(0).max(LIMITS.moneyCents);
export const unit = z.number().min(0).max(1);

export function boundedText(max: number): z.ZodString {
  const parse = textUpTo(max);
  return z
    .string()
    .refine((text) => parse(text).ok, `Longer than ${max} characters`)
    .meta({ maxLength: max });
}
