import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useErrorReporter } from '../../../components/ui/use-error-reporter';
import type {
  LogAnalysis,
  RoleAssignments
} from '../../analysis/analysis.types';
import { analyzeLog } from '../../analysis/analyze-log';
import { assignRoles } from '../../analysis/channel-roles';
import {
  createChartController,
  type ChartController
} from '../../graph/chart-controller';
import type { ChartModel } from '../../graph/chart.types';
import { getSpan } from '../../graph/interval';
import { createTimeAxis } from '../../graph/time-axis';
import type { RoleOverrides } from '../../logs/log.types';
import { useLogRepository } from '../../logs/logs.context';
import { usePreference } from '../../preferences/preferences.context';
import { loadLogLanes } from '../log-lanes';
import type { OpenedLog } from '../open-log';
import { findFocusedPullIndex, getPullInterval } from '../pull-viewport';
import { useAsyncResult, type AsyncResult } from './use-async-result';
import {
  useChannelSelection,
  type ChannelSelection
} from './use-channel-selection';

export interface RoleEditor {
  roles: RoleAssignments;
  roleOverrides: RoleOverrides;
  saveRoleOverrides(roleOverrides: RoleOverrides): void;
}

export interface LogReview {
  roleEditor: RoleEditor;
  analysis: AsyncResult<LogAnalysis>;
  selection: ChannelSelection;
  chart: AsyncResult<ChartModel>;
  controller: ChartController;
  isZoomed: boolean;
  /** The pull that the chart is zoomed to. */
  focusedPullIndex: number | null;
}

function useRoleEditor({ session }: OpenedLog): RoleEditor {
  const repository = useLogRepository();
  const reportError = useErrorReporter();
  const [roleOverrides, setRoleOverrides] = useState(session.roleOverrides);
  const roles = useMemo(
    () => assignRoles(session.channels, roleOverrides),
    [session.channels, roleOverrides]
  );

  function saveRoleOverrides(overrides: RoleOverrides): void {
    repository.updateRoleOverrides(session.id, overrides).then(
      () => setRoleOverrides(overrides),
      error => reportError('The role was not saved', error)
    );
  }

  return { roles, roleOverrides, saveRoleOverrides };
}

/** The state of Log Detail. The chart does not wait for the analysis. */
export function useLogReview(log: OpenedLog): LogReview {
  const { columns } = log;
  const units = usePreference('units');
  const roleEditor = useRoleEditor(log);
  const { roles, roleOverrides } = roleEditor;
  const selection = useChannelSelection(columns.channels, roles);
  const { laneGroups } = selection;
  const lanes = useAsyncResult(
    useCallback(
      () => loadLogLanes(columns, laneGroups, units),
      [columns, laneGroups, units]
    )
  );
  const analysis = useAsyncResult(
    useCallback(
      () => analyzeLog(columns, roleOverrides, units),
      [columns, roleOverrides, units]
    )
  );
  const pulls = analysis.value?.pulls;
  const xAxis = useMemo(() => createTimeAxis(columns.timesMs), [columns]);
  const controller = useMemo(() => createChartController(xAxis), [xAxis]);
  const model = useMemo(
    () =>
      lanes.value && {
        xAxis,
        lanes: lanes.value,
        bands: pulls?.map(getPullInterval) ?? []
      },
    [xAxis, lanes.value, pulls]
  );
  const isZoomed = useStore(
    controller.store,
    ({ viewport }) => getSpan(viewport) < getSpan(xAxis.domain)
  );
  const focusedPullIndex = useStore(controller.store, ({ viewport }) =>
    isZoomed ? findFocusedPullIndex(pulls ?? [], viewport) : null
  );

  return {
    roleEditor,
    analysis,
    selection,
    chart: { ...lanes, value: model },
    controller,
    isZoomed,
    focusedPullIndex
  };
}
