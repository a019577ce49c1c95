import { runInThisContext } from 'node:vm';

// A test's `process.env` is a copy, and Node changes its time zone only through the original.
const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Sets the time zone of `Date` and `Intl` until the current test ends. */
export function setDeviceTimeZone(timeZone: string): void {
  environment.TZ = timeZone;
}

afterEach(() => setDeviceTimeZone(initialTimeZone));
