import CircleDotIcon from 'lucide-react-native/icons/circle-dot';
import ClockIcon from 'lucide-react-native/icons/clock';
import CpuIcon from 'lucide-react-native/icons/cpu';
import PencilIcon from 'lucide-react-native/icons/pencil';
import StickyNoteIcon from 'lucide-react-native/icons/sticky-note';
import UnplugIcon from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Button } from '../../../components/ui/button';
import { Icon } from '../../../components/ui/icon';
import { Notice } from '../../../components/ui/notice';
import { Pressable } from '../../../components/ui/pressable';
import { Text } from '../../../components/ui/text';
import { formatCount } from '../../../lib/format';
import { useServices } from '../../../platform/services.context';
import {
  formatCalibration,
  formatLogDate,
  formatLogSize,
  getLogTitle
} from '../../logs/log-format';
import type { LogSummary } from '../../logs/log.types';
import type { OpenedLog } from '../open-log';
import { IconCaption } from './icon-caption';

interface LogMetadataProps {
  log: OpenedLog;
  /** Follows renames and appends, unlike `log.session`. */
  summary: LogSummary;
  onRename: () => void;
  onReload: () => void;
}

/** The log's name, size, calibration, note and state. */
export function LogMetadata({
  log: { session, columns },
  summary,
  onRename,
  onReload
}: LogMetadataProps): ReactElement {
  const nowMs = useServices().clock.getEpochMs();
  const title = getLogTitle(summary);
  const calibration = formatCalibration(session.calibration);

  return (
    <View className="gap-1">
      <Pressable
        aria-label={`${title}, rename or add a note`}
        onPress={onRename}
        className="min-h-11"
      >
        <View className="flex-row items-center gap-2">
          <Text variant="headline" numberOfLines={2} className="min-w-0 shrink">
            {title}
          </Text>
          <Icon icon={PencilIcon} tone="mutedForeground" size={15} />
        </View>
        <Text variant="label" tone="mutedForeground">
          {`${formatLogDate(summary.startedAt, nowMs)} · ${formatLogSize(summary)}`}
        </Text>
      </Pressable>
      {calibration !== null && (
        <IconCaption icon={CpuIcon} text={calibration} />
      )}
      {summary.note !== '' && (
        <IconCaption icon={StickyNoteIcon} text={summary.note} />
      )}
      {session.isTimeRebuilt && (
        <IconCaption
          icon={ClockIcon}
          text="The file’s times repeated, so its rows were spread evenly over the same duration."
        />
      )}
      {summary.state === 'interrupted' && (
        <IconCaption
          icon={UnplugIcon}
          tone="warning"
          text="Interrupted. The rows up to that moment were kept."
        />
      )}
      {summary.state === 'recording' && (
        <Notice
          icon={CircleDotIcon}
          tone="danger"
          title="Still recording"
          description={`${formatCount(columns.timesMs.length, 'row')} on the graph so far`}
          action={
            <Button
              label="Update"
              variant="secondary"
              size="small"
              onPress={onReload}
            />
          }
          className="mt-1"
        />
      )}
    </View>
  );
}
