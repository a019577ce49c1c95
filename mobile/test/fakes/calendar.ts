type CalendarDetails = { name: string; title: string; source: { name: string } };
type EventDetails = { title: string };

class FakeCalendar {
  name: string;
  title: string;
  source: { name: string };
  isVisible = true;
  events: EventDetails[] = [];

  constructor({ name, title, source }: CalendarDetails) {
    this.name = name;
    this.title = title;
    this.source = source;
  }

  /** Stores dates as ISO strings, which is how Android returns them. */
  async createEvent(details: EventDetails) {
    this.events.push(JSON.parse(JSON.stringify(details)));
  }

  async listEvents() {
    if (!this.isVisible) return [];
    return this.events.map((event) => ({
      ...event,
      delete: async () => (this.events = this.events.filter((other) => other !== event)),
    }));
  }

  async update({ title }: { title: string }) {
    this.title = title;
  }

  async delete() {
    fakeCalendarModule.calendars = fakeCalendarModule.calendars.filter((other) => other !== this);
  }
}

/** Stands in for expo-calendar on Android. It lacks the `*Async` functions, which throw there. */
class FakeCalendarModule {
  calendars: FakeCalendar[] = [];
  isGranted = false;
  /** Whether the user allows access in the system's permission dialog. */
  isDialogAccepted = true;

  readonly Availability = { FREE: 'free' };
  readonly CalendarAccessLevel = { READ: 'read' };
  readonly SourceType = { LOCAL: 'local' };

  readonly getCalendarPermissions = jest.fn(async () => ({ granted: this.isGranted }));
  readonly requestCalendarPermissions = async () => {
    this.isGranted = this.isDialogAccepted;
    return { granted: this.isGranted };
  };

  readonly getCalendars = async () => {
    if (!this.isGranted) throw new Error('The READ_CALENDAR permission is not granted');
    return this.calendars;
  };
  readonly createCalendar = async (details: CalendarDetails) => {
    const calendar = new FakeCalendar(details);
    this.calendars = [...this.calendars, calendar];
    return calendar;
  };

  reset() {
    this.calendars = [];
    this.isGranted = false;
    this.isDialogAccepted = true;
  }
}

export const fakeCalendarModule = new FakeCalendarModule();
