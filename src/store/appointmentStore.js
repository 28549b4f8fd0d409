import {
  deleteAppointments,
  insertAppointments,
  listAppointments,
  listOrphanedNotes,
  updateAppointment,
} from '../database/appointmentRepository';
import { getNextAppointment } from '../domain/appointments';
import { useClockStore } from './clockStore';
import { defineStore } from './storeRegistry';

export const useAppointmentStore = defineStore((set, get, { database, services: { clock, random } }) => {
  const readAppointments = () => ({
    appointments: listAppointments(database),
    orphanedNotes: listOrphanedNotes(database),
  });

  return {
    ...readAppointments(),

    reload: () => set(readAppointments()),

    /** Adds one appointment per instant in `startTimes`. Several form a series. */
    addAppointments(fields, startTimes) {
      const seriesId = startTimes.length > 1 ? random.createUuid() : null;
      const appointments = startTimes.map((startAt) => ({
        ...fields,
        id: random.createUuid(),
        startAt,
        seriesId,
      }));
      insertAppointments(database, appointments, clock.getNow());
      get().reload();
    },

    updateAppointment(id, changes) {
      updateAppointment(database, id, changes, clock.getNow());
      get().reload();
    },

    deleteAppointments(ids) {
      deleteAppointments(database, ids, clock.getNow());
      get().reload();
    },
  };
});

/** Returns the appointments, earliest first. */
export function useAppointments() {
  return useAppointmentStore((state) => state.appointments);
}

export function useAppointment(id) {
  return useAppointments().find((appointment) => appointment.id === id);
}

export function useNextAppointment() {
  const appointments = useAppointments();
  return useClockStore((state) => getNextAppointment(appointments, state.now));
}
