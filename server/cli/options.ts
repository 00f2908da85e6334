import { InvalidArgumentError, Option } from 'commander';

const SWITCHED_OFF = ['0', 'false', 'no', 'off'];

/** An option with its environment variable: `--tls-cert` is also FORM_APPROVAL_TLS_CERT. */
export function option(flags: string, description: string): Option {
  const created = new Option(flags, description);
  const variable = `FORM_APPROVAL_${created.name().toUpperCase().replaceAll('-', '_')}`;
  // Commander switches a flag on whatever its variable holds, and takes an empty variable as a value.
  const value = process.env[variable]?.toLowerCase() ?? '';
  if (value === '' || (created.isBoolean() && SWITCHED_OFF.includes(value))) {
    Reflect.deleteProperty(process.env, variable);
  }
  return created.env(variable);
}

export function wholeNumberUpTo(max: number): (text: string) => number {
  return (text) => {
    if (!/^\d+$/.test(text) || Number(text) > max) {
      throw new InvalidArgumentError(`Give a whole number from 0 to ${max}.`);
    }
    return Number(text);
  };
}
