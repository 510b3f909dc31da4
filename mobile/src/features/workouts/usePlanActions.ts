import {
  createAcceptPlanWrites,
  createArchivePlanWrites,
  createRepeatDraft,
  type PlanDraft,
  type PlanProgress,
} from '@evenstep/core';
import { getProfile } from '../../db/profiles.ts';
import { listPlanDaySetLogs } from '../../db/setLogs.ts';
import { listActivePlans } from '../../db/workoutPlans.ts';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useRecordId } from '../forms/index.ts';
import { useSession, useWriteRecords } from '../session/index.ts';

interface PlanActions {
  acceptPlan: (draft: PlanDraft) => boolean;
  repeatPlan: (progress: PlanProgress) => void;
  stopPlan: () => Promise<void>;
}

/** Each mounted component creates at most one plan, however often its button is tapped. */
export function usePlanActions(): PlanActions {
  const { database } = useSession();
  const { getNow } = useServices();
  const dialogs = useDialogs();
  const writeRecords = useWriteRecords();
  const planId = useRecordId();

  function acceptPlan(draft: PlanDraft): boolean {
    const activePlans = listActivePlans(database);
    return writeRecords(createAcceptPlanWrites({ draft, planId, activePlans, now: getNow() }));
  }

  return {
    acceptPlan,
    repeatPlan(progress) {
      const { unitSystem } = getProfile(database);
      const setLogs = progress.days.flatMap(({ day }) =>
        listPlanDaySetLogs(database, progress.plan.id, day),
      );
      acceptPlan(createRepeatDraft({ progress, setLogs, unitSystem }));
    },
    async stopPlan() {
      const isConfirmed = await dialogs.confirmAction({
        title: 'Stop this plan?',
        message: 'Your past workouts stay in your history.',
        confirmLabel: 'Stop plan',
        isDestructive: true,
      });
      if (isConfirmed) writeRecords(createArchivePlanWrites(listActivePlans(database)));
    },
  };
}
