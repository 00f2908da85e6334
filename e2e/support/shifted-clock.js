// Loaded ahead of a server by `clockAt`. Its clock then starts at CLOCK_START and runs at the usual pace.
import process from 'node:process';

const RealDate = Date;
const offsetMs = RealDate.parse(process.env.CLOCK_START ?? '') - RealDate.now();
const now = () => RealDate.now() + offsetMs;

globalThis.Date = new Proxy(RealDate, {
  construct: (target, args, subclass) => Reflect.construct(target, args.length > 0 ? args : [now()], subclass),
  get: (target, key) => (key === 'now' ? now : Reflect.get(target, key)),
});
