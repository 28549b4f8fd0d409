import { addDaysToDate, DAYS_PER_WEEK } from '../../src/domain/calendarDate';
import { DUE_WEEK } from '../../src/domain/gestationalAge';
import { seedInterruptedLogs, seedLogs, seedManyMovementSessions, seedManyWeights } from './logSamples';
import { completeTasks, seedAppointments, seedManyAppointments, seedProfile } from './planSamples';
import { seedInvalidAppointment, seedOrphanedNote, seedPartner } from './syncSamples';

function seedBenchmark(context, { appointmentCount, logEntryCount }) {
  seedProfile(context, 140);
  seedManyAppointments(context, appointmentCount);
  seedManyWeights(context, logEntryCount);
  seedManyMovementSessions(context, logEntryCount);
}

/** Each scenario fills the database from `{ database, random, now, today }`. */
export const SCENARIOS = {
  /** The scenarios "week0" to "week44": just onboarded, on day 0 of that week. */
  week: (context, week = 20) => seedProfile(context, (DUE_WEEK - week) * DAYS_PER_WEEK),

  /** Week 20 with appointments, logs and most earlier tasks done. */
  typical(context) {
    seedProfile(context, 140);
    completeTasks(context, ['overdue', 'past'], ['find-midwife', 'tell-employer']);
    seedAppointments(context);
    seedLogs(context);
  },

  /** As `typical`, with a partner who deleted an appointment that has a private note. */
  paired(context) {
    SCENARIOS.typical(context);
    seedPartner(context);
    seedOrphanedNote(context);
  },

  /** Week 20 with an appointment that the other phone skips during a sync. */
  invalidRecord(context) {
    seedProfile(context, 140);
    seedInvalidAppointment(context);
  },

  /** A forgotten movement session and a recording without its file. */
  interruptedLogs(context) {
    seedProfile(context, 140);
    seedInterruptedLogs(context);
  },

  benchmarkUsual: (context) => seedBenchmark(context, { appointmentCount: 10, logEntryCount: 300 }),

  benchmarkLarge: (context) => seedBenchmark(context, { appointmentCount: 500, logEntryCount: 3000 }),

  nothingDue(context) {
    seedProfile(context, 140);
    completeTasks(context, ['overdue', 'past', 'now']);
  },

  noDate: (context) => seedProfile(context, null, { role: 'partner' }),

  dateTooFar: (context) => seedProfile(context, 290),

  /** Still pregnant at 41+2. */
  pastDue(context) {
    seedProfile(context, -9);
    completeTasks(context, ['overdue', 'past']);
    seedAppointments(context);
  },

  /** Born five days ago, at 35+2. */
  born(context) {
    seedProfile(context, 28, { birthDate: addDaysToDate(context.today, -5) });
    completeTasks(context, ['overdue']);
  },

  /** A loss in week 14. */
  ended: (context) => seedProfile(context, 182, { hasPregnancyEnded: true }),
};
