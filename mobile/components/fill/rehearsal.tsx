/** A phone runs precompiled code, so its first form needs no rehearsal. */
export function FormRehearsal(): null {
  return null;
}
