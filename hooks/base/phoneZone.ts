// Days and times in the phone's current zone. Hermes's Date keeps the old offset after the zone changes, but
// each new Intl formatter asks the platform.
const TIMES = { start: '00:00:00', noon: '12:00:00', end: '23:59:59' } as const;

/** Reads the phone's clock at an instant, as YYYY-MM-DDTHH:MM:SS. Making one is slow, so a long list shares it. */
export function wallClock(): (instant: number) => string {
  const formatter = new Intl.DateTimeFormat('en-GB', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    hourCycle: 'h23',
  });
  return (instant) => {
    const [day, month, year, ...time] = formatter.format(instant).split(/\D+/);
    return `${year}-${month}-${day}T${time.join(':')}`;
  };
}

/** The day of a moment, as YYYY-MM-DD. */
export const localDate = (moment: Date): string => wallClock()(moment.getTime()).slice(0, 10);

/** A moment on a date. Noon stays on its day through every clock change. */
export function momentOn(date: string, time: keyof typeof TIMES): Date {
  const clockAt = wallClock();
  const wanted = Date.parse(`${date}T${TIMES[time]}Z`);
  const closer = (guess: number): number => guess + wanted - Date.parse(`${clockAt(guess)}Z`);
  // Twice, since the offset can change between the first guess and the answer.
  return new Date(closer(closer(wanted)));
}
