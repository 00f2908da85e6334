/** A reply that is JSON already, and too large to parse only to write it out again. */
export class JsonText {
  constructor(readonly text: string) {}
}
