import { useMemo } from 'react';
import { deletePersonalTask, listPersonalTasks, savePersonalTask } from '../database/personalTaskRepository';
import { getTaskStatuses, saveTaskStatuses } from '../database/taskStateRepository';
import { scheduleMilestones } from '../domain/milestoneSchedule';
import { createBundledItems, createPersonalItems } from '../domain/planItems';
import { useToday } from './clockStore';
import { useRecords, useRecordsById } from './contentHooks';
import { useProfile } from './profileStore';
import { defineStore } from './storeRegistry';

export const usePlanStore = defineStore((set, get, { database, services }) => {
  const readPlan = () => ({
    statuses: getTaskStatuses(database),
    personalTasks: listPersonalTasks(database),
  });

  return {
    ...readPlan(),

    reload: () => set(readPlan()),

    saveStatuses(items) {
      saveTaskStatuses(database, items, services.clock.getNow());
      get().reload();
    },

    savePersonalTask({ id = services.random.createUuid(), status = 'open', ...fields }) {
      savePersonalTask(database, { id, status, ...fields });
      get().reload();
    },

    deletePersonalTask(id) {
      deletePersonalTask(database, id);
      get().reload();
    },
  };
});

/** Returns every bundled and personal task as a plan item: see src/domain/planItems.js. */
export function usePlanItems() {
  const tasks = useRecords('tasks');
  const statuses = usePlanStore((state) => state.statuses);
  const personalTasks = usePlanStore((state) => state.personalTasks);
  const profile = useProfile();
  const today = useToday();

  return useMemo(
    () => [
      ...createBundledItems({ tasks, statuses, profile, today }),
      ...createPersonalItems(personalTasks, today),
    ],
    [tasks, statuses, personalTasks, profile, today],
  );
}

/** Returns the plan items of the bundled tasks `taskIds`, or none after the pregnancy has ended. */
export function useBundledItems(taskIds) {
  const tasks = useRecordsById('tasks', taskIds);
  const statuses = usePlanStore((state) => state.statuses);
  return createBundledItems({ tasks, statuses, profile: useProfile(), today: useToday() });
}

export function useScheduledMilestones() {
  const milestones = useRecords('milestones');
  const profile = useProfile();
  return useMemo(() => scheduleMilestones(milestones, profile), [milestones, profile]);
}
